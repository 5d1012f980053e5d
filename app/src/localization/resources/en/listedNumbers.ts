export const listedNumbers = {
  title: 'Allowed and blocked',
  number: 'Phone number',
  label: 'Name (optional)',
  remove: 'Remove',
  removeLabel: 'Remove {{name}}',
  removeTitle: 'Remove {{name}} from this list?',
  allowlist: {
    tab: 'Allowed',
    explanation:
      'These numbers ring even when unknown callers are blocked. Quiet hours and the repeat-call limit still apply.',
    emptyTitle: 'No allowed numbers',
    purpose:
      "Let a clinic or a pharmacy ring when unknown callers are blocked. No picture is added to {{name}}'s phone.",
    add: 'Allow a number',
    save: 'Allow this number',
    labelHint: 'For example, the name of the clinic',
    removeMessage: "This number won't ring while unknown callers are blocked.",
  },
  blocklist: {
    tab: 'Blocked',
    explanation: 'These numbers never ring. Their calls still show in Call history.',
    emptyTitle: 'No blocked numbers',
    purpose: "Stop a scammer or a nuisance caller from ever ringing {{name}}'s phone.",
    add: 'Block a number',
    save: 'Block this number',
    labelHint: 'So that other caregivers know who it is',
    removeMessage: 'This number will be treated like any other, and may ring again.',
  },
};
