import type * as en from '../en';

export const common: typeof en.common = {
  cancel: 'Cancelar',
  clearSearch: 'Limpar pesquisa',
  close: 'Fechar',
  decrease: 'Diminuir: {{name}}',
  delete: 'Eliminar',
  done: 'Concluído',
  increase: 'Aumentar: {{name}}',
  loadFailed: 'Não foi possível carregar',
  loading: 'A carregar',
  notFound: 'Já não está aqui',
  retry: 'Repetir',
  retrying: 'A tentar novamente…',
  save: 'Guardar',
  saveChanges: 'Guardar alterações',
};

export const connection: typeof en.connection = {
  offline: 'Está sem ligação',
  lastUpdated: 'Última atualização: {{time}}',
  editsDisabled: 'Poderá fazer alterações quando voltar a ter ligação.',
};

export const sync: typeof en.sync = {
  applied: 'Já está no telemóvel',
  pending: 'Pendente no telemóvel',
  failed: 'Não aplicado',
  failedTitle: 'As alterações não chegaram ao telemóvel',
  failedMessage: 'O telemóvel de {{name}} não as conseguiu aplicar.',
};

export const tabs: typeof en.tabs = {
  phones: 'Telemóveis',
  alerts: 'Alertas',
  account: 'Conta',
};

export const forms: typeof en.forms = {
  codeIncomplete: 'Introduza os {{length}} caracteres',
  discard: 'Descartar',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'O que alterou aqui ainda não foi guardado.',
  keepEditing: 'Continuar a editar',
  hidePassword: 'Ocultar o que escrevi',
  showPassword: 'Mostrar o que escrevi',
};

export const photo: typeof en.photo = {
  choose: 'Escolher foto',
  take: 'Tirar foto',
  remove: 'Sem foto',
};

export const upload: typeof en.upload = {
  inProgress: 'A enviar',
  failed: 'O envio falhou',
};

export const time: typeof en.time = {
  today: 'Hoje',
  yesterday: 'Ontem',
  tomorrow: 'Amanhã',
  justNow: 'agora mesmo',
  minutesAgo: 'há {{minutes}} min',
  hoursAgo: 'há {{hours}} h',
  daysAgo_one: 'há {{count}} dia',
  daysAgo_other: 'há {{count}} dias',
  seconds: '{{seconds}}\u00a0s',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursAndMinutes: '{{hours}}\u00a0h\u00a0{{minutes}}\u00a0min',
  zoneAhead: 'Hora de {{name}} · mais {{difference}}',
  zoneBehind: 'Hora de {{name}} · menos {{difference}}',
};

export const permissionBanner: typeof en.permissionBanner = {
  allow: 'Permitir',
  openSettings: 'Abrir definições',
  notifications: {
    title: 'As notificações estão desativadas',
    message: 'Este telemóvel não vai avisar de uma chamada de emergência.',
  },
  camera: {
    title: 'A câmara está desativada para o Kinline',
    message: 'Não pode tirar fotos nem aparecer nas videochamadas.',
  },
  microphone: {
    title: 'O microfone está desativado para o Kinline',
    message: 'Não pode gravar lembretes nem falar nas videochamadas.',
  },
  contacts: {
    title: 'Os contactos estão desativados para o Kinline',
    message: 'Não pode importar pessoas da sua lista de contactos.',
  },
};
