import type * as en from '../en';

export const contacts: typeof en.contacts = {
  title: 'Contactos',
  subtitle: '{{name}} · {{contactCount}} de {{maxCount}}',
  add: 'Adicionar contacto',
  new: 'Novo contacto',
  edit: 'Editar contacto',
  save: 'Guardar contacto',
  emptyTitle: 'Ainda não há contactos',
  emptyMessage: 'Adicione as pessoas a quem {{name}} gosta de ligar. Basta tocar num rosto.',
  name: 'Nome',
  number: 'Número de telefone',
  video: 'Vídeo',
  allowVideo: 'Permitir vídeo',
  allowVideoDetail: 'Pode fazer videochamadas pelo Kinline',
  alwaysAllow: 'Permitir sempre',
  alwaysAllowDetail: 'Ignora as horas de silêncio e os limites',
  blocked: 'Bloqueado',
  blockedDetail: 'Fica oculto no telemóvel e não pode ligar',
  delete: 'Eliminar contacto',
  deleteTitle: 'Eliminar {{name}}?',
  deleteMessage:
    'A foto desaparece do telemóvel de {{name}} e a pessoa deixa de poder fazer videochamadas.',
};
