import type * as en from '../en';

export const preview: typeof en.preview = {
  open: 'Ver ecrã',
  title: 'O que {{name}} vê',
  nextNote: 'Com o próximo lembrete ({{time}}).',
  notSynced: 'Inclui alterações que ainda não chegaram ao telemóvel.',
  emergency: 'Emergência',
  dialPad: 'Marcar um número',
  noteHint: 'Toque quando terminar',
  noContacts: 'A família e os amigos vão aparecer aqui.',
  battery: 'Bateria a {{batteryPct}}%',
  batteryCharging: 'Bateria a {{batteryPct}}%, a carregar',
  missedCalls_one: '{{count}} chamada perdida',
  missedCalls_other: '{{count}} chamadas perdidas',
  dayPeriods: {
    beforeDawn: 'Madrugada de {{weekday}}',
    morning: 'Manhã de {{weekday}}',
    afternoon: 'Tarde de {{weekday}}',
    evening: 'Fim de tarde de {{weekday}}',
    night: 'Noite de {{weekday}}',
  },
};
