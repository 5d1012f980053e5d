import type * as en from '../en';

export const pairing: typeof en.pairing = {
  title: 'Emparelhar telemóvel',
  heading: 'Introduza o código do telemóvel',
  codeHint: 'Tem 8 caracteres e é válido durante 15 minutos.',
  code: 'Código de emparelhamento',
  sampleCodeLabel: 'Código de exemplo',
  seniorName: 'Nome da pessoa',
  consent:
    'Vai poder ver a localização, a bateria e o histórico de chamadas deste telemóvel, tal como os cuidadores que convidar. Quem o usa, ou quem decide por essa pessoa, deve concordar primeiro.',
  submit: 'Emparelhar',
};
