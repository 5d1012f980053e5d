export const video = {
  mute: 'Mute',
  speaker: 'Speaker',
  flip: 'Flip',
  hangUp: 'Hang up',
  callAgain: 'Call again',
  callAnyway: 'Call anyway',
  openSettings: 'Open Settings',
  flipFailed: "The camera didn't switch",
  mutedNotice: "{{name}} can't hear you",
  remoteVideo: "{{name}}'s video",
  selfView: 'Your video',
  status: {
    preparing: 'Getting ready…',
    dialing: 'Calling…',
    ringing: 'Ringing…',
    connecting: 'Connecting…',
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
  },
  end: {
    hungUp: { title: 'Call ended', message: 'The call with {{name}} ended before it connected.' },
    declined: { title: 'Call declined', message: "{{name}} didn't take the call this time." },
    noAnswer: {
      title: 'No answer',
      message: '{{name}} may not be near the phone. Try again in a little while.',
    },
    busy: {
      title: 'On another call',
      message: 'Someone else is on a video call with {{name}}. Try again in a few minutes.',
    },
    offline: {
      title: 'Phone offline',
      message: "{{name}}'s phone isn't connected. An ordinary phone call may still get through.",
    },
    held: { title: 'Call not put through', message: "{{name}}'s phone can't take this call." },
    quietHoursUnconfirmed: { title: "It's quiet hours", message: '{{name}} may be resting.' },
    featureOff: {
      title: 'Video calls are off',
      message: "They are turned off on {{name}}'s phone. A caregiver can turn them back on.",
    },
    connectionLost: {
      title: 'Connection lost',
      message: 'The internet connection dropped, for you or for {{name}}.',
    },
    interrupted: {
      title: 'Call interrupted',
      message: "{{name}}'s phone had to end the call. Try again later.",
    },
    rateLimited: {
      title: 'Too many video calls',
      message:
        "You've reached the hourly limit. Try again in an hour. An ordinary phone call still works.",
    },
    appOffline: {
      title: "You're offline",
      message: 'Check your own Wi-Fi or mobile data. An ordinary phone call may still get through.',
    },
    microphoneDenied: {
      title: 'Microphone needed',
      message: 'Allow the microphone so that {{name}} can hear you, then call again.',
    },
    mediaUnavailable: {
      title: "Your camera or microphone didn't start",
      message: 'Close any other app that may be using them, then call again.',
    },
    failed: {
      title: "The call didn't connect",
      message: 'Move closer to your Wi-Fi or switch to mobile data, then call again.',
    },
  },
  endDetail: {
    duration: 'You talked with {{name}} for {{duration}}.',
    quietHours: "It's quiet hours for {{name}}, so the phone didn't ring. Try again later.",
    repeatLimit:
      "You've called {{name}} several times in a short while, so the phone didn't ring. Try again later.",
    lastSeen:
      "{{name}}'s phone was last seen {{time}}. An ordinary phone call may still get through.",
    localTime: "It's {{time}} for {{name}}, who may be resting. If you call, the phone will ring.",
    enableInSettings: "They are turned off on {{name}}'s phone. You can turn them on in Settings.",
  },
  caller: {
    title: 'Video call',
    online: 'Online',
    offline: 'Phone offline',
    call: 'Start video call',
    emptyTitle: 'No calls yet',
    emptyMessage: 'Your video calls with {{name}} will appear here.',
    outcome: {
      inProgress: 'In progress',
      answered: 'Answered',
      missed: 'Not answered',
      blocked: 'Not put through',
      quiet: 'Held by quiet hours',
      repeatLimited: 'Held after repeated calls',
    },
    leave: 'Leave',
    leaveTitle: "Leave {{name}}'s phone?",
    leaveMessage: "You won't be able to video call {{name}} until a caregiver invites you again.",
  },
};
