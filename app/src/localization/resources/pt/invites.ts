import type * as en from '../en';

export const invites: typeof en.invites = {
  title: 'Convites',
  bannerTitle_one: 'Tem um convite',
  bannerTitle_other: 'Tem {{count}} convites',
  view: 'Ver',
  phoneName: 'Telemóvel de {{seniorName}}',
  sender: 'De {{name}}',
  daysLeft_one: 'Falta {{count}} dia',
  daysLeft_other: 'Faltam {{count}} dias',
  caregiverAccess:
    'Vai receber os alertas de {{seniorName}}, ver a localização e as chamadas, e ajudar com os contactos, lembretes e definições.',
  contactAccess: 'Vai poder fazer videochamadas para {{seniorName}} nesta aplicação.',
  accept: 'Aceitar',
  decline: 'Recusar',
  declineTitle: 'Recusar este convite?',
  declineMessage:
    'Para aceder mais tarde ao telemóvel de {{seniorName}}, precisa de um novo convite.',
  emptyTitle: 'Ainda sem convites',
  emptyMessage:
    'Peça a um cuidador do telemóvel que envie um convite para {{email}}. O convite aparece aqui.',
  emailFallback: 'o e-mail com que inicia sessão',
  refresh: 'Verificar de novo',
};
