import type * as en from '../en';

export const onboarding: typeof en.onboarding = {
  skip: 'Saltar',
  next: 'Seguinte',
  start: 'Começar',
  pairing: {
    title: 'O telemóvel deles, nas suas mãos',
    message: 'Emparelhe-o com um código curto e trate de todas as definições a partir daqui.',
  },
  contacts: {
    title: 'Basta tocar num rosto para ligar',
    message: 'Escolha quem aparece no telemóvel, esteja onde estiver.',
  },
  alerts: {
    title: 'Saiba quando precisam de si',
    message: 'Saiba de uma chamada de emergência, de bateria fraca ou de dias sem conversar.',
  },
  sample: {
    paired: 'Emparelhado',
    added: 'Leo adicionado',
    day: 'Sexta-feira à tarde',
    emergencyButton: 'Emergência',
    emergency: 'Rose ligou para a emergência',
    battery: 'A bateria de Rose está a 15%',
    location: 'Rose está em casa',
  },
};
