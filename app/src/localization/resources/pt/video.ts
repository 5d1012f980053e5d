import type * as en from '../en';

export const video: typeof en.video = {
  mute: 'Silenciar',
  speaker: 'Altifalante',
  flip: 'Virar',
  hangUp: 'Desligar',
  callAgain: 'Ligar de novo',
  callAnyway: 'Ligar na mesma',
  openSettings: 'Abrir Definições',
  flipFailed: 'Não foi possível mudar de câmara',
  mutedNotice: '{{name}} não ouve a sua voz',
  remoteVideo: 'Vídeo de {{name}}',
  selfView: 'O seu vídeo',
  status: {
    preparing: 'A preparar…',
    dialing: 'A ligar…',
    ringing: 'A chamar…',
    connecting: 'A estabelecer ligação…',
    connected: 'Em chamada',
    reconnecting: 'A restabelecer ligação…',
  },
  end: {
    hungUp: {
      title: 'Chamada terminada',
      message: 'A chamada com {{name}} terminou antes de haver ligação.',
    },
    declined: { title: 'Chamada recusada', message: '{{name}} não atendeu desta vez.' },
    noAnswer: {
      title: 'Sem resposta',
      message: '{{name}} pode não estar perto do telemóvel. Tente daqui a pouco.',
    },
    busy: {
      title: 'Noutra chamada',
      message: 'Outra pessoa está em videochamada com {{name}}. Tente daqui a uns minutos.',
    },
    offline: {
      title: 'Telemóvel sem ligação',
      message: 'O telemóvel de {{name}} está sem ligação. Uma chamada normal ainda pode funcionar.',
    },
    held: {
      title: 'A chamada não passou',
      message: 'O telemóvel de {{name}} não pode receber esta chamada.',
    },
    quietHoursUnconfirmed: {
      title: 'São horas de silêncio',
      message: '{{name}} pode estar a descansar.',
    },
    featureOff: {
      title: 'Videochamadas desativadas',
      message: 'Estão desativadas no telemóvel de {{name}}. Um cuidador pode voltar a ativá-las.',
    },
    connectionLost: {
      title: 'A ligação caiu',
      message: 'A internet falhou, do seu lado ou do lado de {{name}}.',
    },
    interrupted: {
      title: 'Chamada interrompida',
      message: 'O telemóvel de {{name}} teve de terminar a chamada. Tente mais tarde.',
    },
    rateLimited: {
      title: 'Demasiadas videochamadas',
      message:
        'Atingiu o limite por hora. Tente daqui a uma hora. Uma chamada normal continua a funcionar.',
    },
    appOffline: {
      title: 'Está sem ligação',
      message: 'Verifique o seu Wi-Fi ou os dados móveis. Uma chamada normal ainda pode funcionar.',
    },
    microphoneDenied: {
      title: 'É preciso o microfone',
      message: 'Permita o microfone para que {{name}} ouça a sua voz e ligue de novo.',
    },
    mediaUnavailable: {
      title: 'Câmara ou microfone indisponível',
      message: 'Feche outras aplicações que os possam estar a usar e ligue de novo.',
    },
    failed: {
      title: 'Não foi possível ligar',
      message: 'Aproxime-se do Wi-Fi ou mude para os dados móveis e ligue de novo.',
    },
  },
  endDetail: {
    duration: 'Falou com {{name}} durante {{duration}}.',
    quietHours:
      'São horas de silêncio para {{name}}, por isso o telemóvel não tocou. Tente mais tarde.',
    repeatLimit:
      'Ligou a {{name}} várias vezes em pouco tempo, por isso o telemóvel não tocou. Tente mais tarde.',
    lastSeen:
      'O telemóvel de {{name}} foi visto {{time}}. Uma chamada normal ainda pode funcionar.',
    localTime:
      'São {{time}} para {{name}}, que pode estar a descansar. Se ligar, o telemóvel vai tocar.',
    enableInSettings: 'Estão desativadas no telemóvel de {{name}}. Pode ativá-las nas Definições.',
  },
  caller: {
    title: 'Videochamada',
    online: 'Disponível',
    offline: 'Telemóvel sem ligação',
    call: 'Fazer videochamada',
    emptyTitle: 'Ainda sem chamadas',
    emptyMessage: 'As suas videochamadas com {{name}} vão aparecer aqui.',
    outcome: {
      inProgress: 'A decorrer',
      answered: 'Atendida',
      missed: 'Não atendida',
      blocked: 'Não passou',
      quiet: 'Retida nas horas de silêncio',
      repeatLimited: 'Retida após chamadas repetidas',
    },
    leave: 'Sair',
    leaveTitle: 'Sair do telemóvel de {{name}}?',
    leaveMessage: 'Só voltará a fazer videochamadas a {{name}} com um novo convite de um cuidador.',
  },
};
