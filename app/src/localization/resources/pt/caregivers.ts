import type * as en from '../en';

export const caregivers: typeof en.caregivers = {
  title: 'Cuidadores',
  careTeam: 'Equipa de cuidados',
  invited: 'Convites enviados',
  videoCallers: 'Só videochamadas',
  ownName: '{{name}} (eu)',
  role: {
    owner: 'Responsável',
    comanager: 'Cogestor',
    contact: 'Só videochamadas',
  },
  singleCaregiverTitle: 'Partilhe os cuidados',
  singleCaregiverMessage: 'Com um segundo cuidador, há sempre mais alguém para ver um alerta.',
  invite: 'Convidar cuidador',
  inviteSent: 'Convite enviado para {{email}}',
  expired: 'Expirado',
  resend: 'Reenviar',
  resendTitle: 'Reenviar o convite?',
  resendMessage: '{{email}} recebe um novo e-mail e tem 7 dias para aceitar.',
  revoke: 'Anular',
  revokeTitle: 'Anular este convite?',
  revokeMessage: '{{email}} deixa de o poder aceitar.',
  changeRole: {
    owner: {
      action: 'Tornar responsável',
      title: 'Tornar {{name}} responsável?',
      message:
        '{{name}} poderá remover qualquer cuidador, até a si, e substituir ou remover o telemóvel de {{seniorName}}. A sua função não muda.',
    },
    comanager: {
      action: 'Tornar cogestor',
      title: 'Tornar {{name}} cogestor?',
      message:
        '{{name}} mantém os alertas e as definições, mas deixa de poder remover cuidadores e substituir ou remover o telemóvel de {{seniorName}}.',
    },
  },
  remove: 'Remover',
  removeTitle: 'Remover {{name}}?',
  removeMessage:
    '{{name}} deixa logo de ver a localização e as chamadas de {{seniorName}} e de receber alertas, mesmo de emergência. Os convites que enviou são anulados.',
  removeCallerMessage:
    '{{name}} deixa de poder fazer videochamadas para {{seniorName}}. O contacto continua no telemóvel.',
  leave: 'Sair da equipa',
  leaveDetail: 'Deixar de ver este telemóvel e os seus alertas',
  leaveTitle: 'Sair da equipa de {{seniorName}}?',
  leaveMessage:
    'Deixa de receber alertas sobre {{seniorName}}, mesmo de emergência. Para voltar, precisa de um novo convite.',
  leaveConfirm: 'Sair',
  lastOwnerTitle: 'Não há outro responsável',
  lastOwnerMessage:
    'O telemóvel de {{seniorName}} precisa sempre de um. Para sair, torne primeiro outro cuidador responsável.',
  form: {
    email: 'E-mail da pessoa',
    emailHint: 'A pessoa entra no Kinline com este endereço e tem 7 dias para aceitar.',
    accessTitle: 'Como cogestor, vai',
    location: 'Ver onde está {{seniorName}}',
    locationDetail: 'E o histórico de chamadas. Convide só pessoas de confiança.',
    alerts: 'Receber alertas',
    alertsDetail: 'Chamadas de emergência, bateria fraca e outros',
    settings: 'Gerir o telemóvel',
    settingsDetail:
      'Contactos, lembretes, definições e convites. Não pode remover cuidadores nem o telemóvel.',
    videoOnly: 'Só para videochamadas?',
    videoOnlyDetail: 'Convide a partir dos Contactos. Não verá a localização nem os alertas.',
    submit: 'Enviar convite',
  },
};
