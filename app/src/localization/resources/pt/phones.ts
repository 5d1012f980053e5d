import type * as en from '../en';

export const phones: typeof en.phones = {
  greeting: 'Olá',
  greetingWithName: 'Olá, {{name}}',
  openProfile: 'O seu perfil',
  emptyTitle: 'Ainda não há telemóveis',
  emptyMessage:
    'Emparelhe o telemóvel de quem cuida, ou junte-se a um que alguém partilhou consigo.',
  acceptInvite: 'Aceitar convite',
  seen: 'Visto {{time}}',
  noAlerts: 'Sem alertas',
  alertCount_one: '{{count}} alerta',
  alertCount_other: '{{count}} alertas',
  callsToday_zero: 'Sem chamadas hoje',
  callsToday_one: '{{count}} chamada hoje',
  callsToday_other: '{{count}} chamadas hoje',
  videoCallerDetail: 'Pode ligar a partir desta aplicação',
  call: 'Ligar a {{name}}',
  numberMissing: 'Adicione o número de {{name}} para ligar a partir daqui',
  dialFailed: 'A chamada não começou. O número é {{number}}.',
  signal: {
    unknown: 'Rede',
    none: 'Sem rede',
    weak: 'Rede fraca',
    fair: 'Rede média',
    good: 'Rede boa',
    strong: 'Rede forte',
  },
  alertSummary: {
    emergency: 'Fez uma chamada de emergência',
    geofenceExit: 'Fora dos locais seguros',
    offline: 'O telemóvel está sem ligação',
    lowBattery: 'A bateria está fraca',
    noCalls: 'Sem chamadas há algum tempo',
  },
};
