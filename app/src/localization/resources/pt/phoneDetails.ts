import type * as en from '../en';

export const phoneDetails: typeof en.phoneDetails = {
  title: 'Detalhes do telemóvel',
  number: 'Número do telemóvel',
  numberHint: 'Permite aos cuidadores ligar a partir desta aplicação.',
  saved: 'Detalhes guardados',
  ownerActions: 'Para responsáveis',
  timeZone: {
    title: 'Fuso horário',
    search: 'Pesquisar cidade ou país',
    hint: 'Escolha uma cidade do país onde está {{seniorName}}. O país define os números de emergência.',
    noMatchTitle: 'Nenhuma cidade encontrada',
    noMatchMessage: 'Cada fuso horário aparece com uma só cidade. Experimente o nome do país.',
    confirmTitle: 'Usar a hora de {{city}}?',
    sameRegionMessage: 'Os lembretes e as horas de silêncio passam a seguir essa hora.',
    newRegionMessage:
      'O país também muda para {{country}}. O telemóvel passa a usar os números de emergência desse país e a tratar como locais os números sem indicativo. Continue só se {{seniorName}} estiver lá.\n\nOs lembretes e as horas de silêncio passam a seguir essa hora.',
    confirm: 'Alterar',
    saved: 'Fuso horário alterado',
  },
  replace: {
    title: 'Substituir telemóvel',
    detail: 'Passar tudo para um telemóvel novo',
    heading: 'Introduza o código do novo telemóvel',
    oldDevice: 'O antigo deixa de estar ligado',
    oldDeviceDetail: 'Já não envia alertas. Confirme que {{seniorName}} tem o novo.',
    retainedData: 'Nada se perde',
    retainedDataDetail: 'Contactos, lembretes, definições, histórico e cuidadores',
    submit: 'Mudar para o novo telemóvel',
    done: 'O novo telemóvel de {{seniorName}} está emparelhado',
  },
  remove: {
    title: 'Remover telemóvel',
    detail: 'Eliminá-lo do Kinline, para todos',
    confirmTitle: 'Remover o telemóvel de {{seniorName}}?',
    confirmMessage:
      'Ninguém volta a receber alertas sobre {{seniorName}}, nem de emergência. Os contactos, lembretes, fotos e histórico são eliminados para todos os cuidadores. Não é possível desfazer.',
  },
};
