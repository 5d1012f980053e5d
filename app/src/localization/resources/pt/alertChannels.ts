import type * as en from '../en';

export const alertChannels: typeof en.alertChannels = {
  title: 'Como recebe os alertas',
  number: 'O seu número de telemóvel',
  numberHint: 'Para SMS sobre emergências e bateria fraca.',
  emailSwitch: 'E-mail para todos os alertas',
  emailSwitchDetail: 'As emergências seguem sempre por e-mail',
  saved: 'As alterações foram guardadas',
  sendTest: 'Enviar um alerta de teste',
  testSent: 'O alerta de teste vai a caminho',
  statuses: {
    ready: 'A funcionar',
    off: 'Indisponível',
    noAddress: 'Por configurar',
    noPermission: 'Desligadas',
    failing: 'Com falhas',
  },
  push: {
    title: 'Notificações',
    ready: 'Neste telemóvel',
    off: 'O seu serviço Kinline não envia notificações',
    noAddress: 'Este telemóvel ainda não as consegue receber',
    noPermission: 'Sem autorização neste telemóvel',
    failing: 'Não foi possível enviar a última',
  },
  sms: {
    title: 'SMS',
    ready: '{{number}}',
    off: 'O seu serviço Kinline não envia SMS',
    noAddress: 'Adicione o seu número abaixo',
    failing: 'Não foi possível enviar o último SMS para {{number}}',
  },
  email: {
    title: 'E-mail',
    failing: 'Não foi possível enviar o último e-mail para {{email}}',
  },
};
