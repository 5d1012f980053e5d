import type * as en from '../en';

export const emergency: typeof en.emergency = {
  title: 'Emergência',
  cap: 'Ligar sempre',
  capDetail_one: 'A primeira chamada numa hora',
  capDetail_other: 'As primeiras {{count}} chamadas numa hora',
  modesTitle: 'Depois disso',
  modes: {
    normal: { title: 'Ligação normal', detail: 'Todas as chamadas seguem de imediato' },
    confirm: {
      title: 'Confirmar antes de ligar',
      detail: '{{name}} tem 30 segundos para cancelar',
    },
    caregiversFirst: {
      title: 'Ligar primeiro aos cuidadores',
      detail: 'Serviços de emergência se ninguém atender',
    },
    subscription: {
      title: 'Subscrição de emergência',
      detail: 'Atende um serviço de teleassistência',
    },
  },
  subscriptionActive: 'Ativa neste telemóvel',
  subscriptionInactive: 'Inativa neste telemóvel',
  noCaregiverNumber: 'Nenhum cuidador tem número',
  addNumber: 'Adicionar o seu número',
  recipientsTitle: 'Quem é avisado de cada chamada de emergência',
  ownName: '{{name}} (eu)',
  channels: { push: 'notificação', sms: 'SMS', email: 'e-mail' },
  channelList: 'Por {{channels}}',
  list: '{{items}} e {{lastItem}}',
  confirmChoices: 'Guardar estas escolhas',
  saved: 'Escolhas de emergência guardadas',
  pendingMessage: 'O telemóvel de {{name}} ainda não recebeu estas escolhas.',
  storedChoices: 'Escolhas atuais',
  summary: {
    title: 'O que vai acontecer',
    everyCall:
      'Todas as chamadas de emergência de {{name}} seguem logo para os serviços de emergência.',
    firstCalls_one:
      'A primeira chamada de emergência numa hora segue logo para os serviços de emergência.',
    firstCalls_other:
      'As primeiras {{count}} chamadas de emergência numa hora seguem logo para os serviços de emergência.',
    confirm: 'Depois disso, o telemóvel espera 30 segundos e liga, a menos que {{name}} cancele.',
    caregiversFirst:
      'Depois disso, o telemóvel liga para {{names}}. Se ninguém aceitar com uma tecla em 60 segundos, liga para os serviços de emergência. O correio de voz não conta.',
    noCaregiverNumber:
      'Nenhum cuidador adicionou um número, por isso as chamadas seguintes também seguem logo para os serviços de emergência.',
    subscription: 'Depois disso, o telemóvel liga para o serviço da subscrição.',
    subscriptionInactive:
      'A subscrição não está ativa, por isso as chamadas seguintes também seguem logo para os serviços de emergência.',
    recipients:
      'O Kinline avisa {{names}} de cada chamada, mesmo cancelada. Se ninguém responder em 5 minutos, avisa todos os cuidadores.',
    callback:
      'Durante 2 horas após a ligação, qualquer número não bloqueado pode ligar, para que o socorro consiga ligar de volta.',
  },
};
