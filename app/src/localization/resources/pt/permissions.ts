import type * as en from '../en';

export const permissions: typeof en.permissions = {
  title: 'Deixe o Kinline chegar a si',
  message: 'Permita o que quiser usar. Pode mudar de ideias mais tarde.',
  allowed: 'Permitido',
  refused: 'Não permitido',
  recommended: 'O mais importante',
  optional: 'Opcional',
  continue: 'Continuar',
  notifications: {
    title: 'Notificações',
    reason: 'Saiba logo de uma chamada de emergência ou de bateria fraca.',
    allow: 'Permitir notificações',
  },
  camera: {
    title: 'Câmara',
    reason: 'Apareça nas videochamadas e tire fotos aos contactos.',
    allow: 'Permitir câmara',
  },
  microphone: {
    title: 'Microfone',
    reason: 'Fale nas videochamadas e grave lembretes.',
    allow: 'Permitir microfone',
  },
  contacts: {
    title: 'Lista de contactos',
    reason: 'Adicione contactos sem escrever. Só as pessoas que escolher saem deste telemóvel.',
    allow: 'Permitir contactos',
  },
};
