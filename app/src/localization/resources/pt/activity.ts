import type * as en from '../en';

export const activity: typeof en.activity = {
  title: 'Atividade',
  period: 'Período',
  dayCount_one: '{{count}} dia',
  dayCount_other: '{{count}} dias',
  callCount_one: '{{count}} chamada',
  callCount_other: '{{count}} chamadas',
  partnerCount_one: '{{count}} pessoa',
  partnerCount_other: '{{count}} pessoas',
  noCalls: 'Nenhuma feita ou atendida',
  trend: {
    week: {
      up: 'Mais {{difference}} esta semana',
      down: 'Menos {{difference}} esta semana',
      same: 'Igual à semana passada',
    },
    month: {
      up: 'Mais {{difference}} este mês',
      down: 'Menos {{difference}} este mês',
      same: 'Igual ao mês passado',
    },
  },
  noCallsSetting: 'Avisar se ficar sem chamadas',
  settingUnavailable: 'A definição do alerta de falta de chamadas não carregou',
  nightCallCount_zero: 'Nenhuma chamada feita de noite',
  nightCallCount_one: '{{count}} chamada feita de noite',
  nightCallCount_other: '{{count}} chamadas feitas de noite',
  nightHours: 'Entre as {{start}} e as {{end}}',
  partners: 'Com quem {{name}} fala',
  lastCallToday: 'Última chamada hoje',
  lastCall_one: 'Última chamada ontem',
  lastCall_other: 'Última chamada há {{count}} dias',
};
