import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/services';
import type { LocalMedia } from '@/services/videoCalling';

export function useCallControls(localMedia: LocalMedia | null) {
  const { t } = useTranslation();
  const { videoCalling } = useServices();
  const [isMuted, setIsMuted] = useState(false);
  const [isSpeakerOn, setIsSpeakerOn] = useState(true);
  const [isFrontCamera, setIsFrontCamera] = useState(true);

  function toggleMute() {
    localMedia?.setMuted(!isMuted);
    setIsMuted(!isMuted);
  }

  function toggleSpeaker() {
    videoCalling.setSpeakerOn(!isSpeakerOn);
    setIsSpeakerOn(!isSpeakerOn);
  }

  function flipCamera() {
    localMedia?.selectCamera(isFrontCamera ? 'environment' : 'user').then(
      () => setIsFrontCamera(!isFrontCamera),
      () => showToast(t('video.flipFailed'), 'error'),
    );
  }

  return { isMuted, isSpeakerOn, isFrontCamera, toggleMute, toggleSpeaker, flipCamera };
}
