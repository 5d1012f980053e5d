import type * as en from '../en';

export const location: typeof en.location = {
  back: 'Voltar',
  stale: 'Antiga',
  lastLocation: 'Última localização',
  headline: '{{name}} está {{position}}',
  headlineStale: '{{name}} estava {{position}}',
  position: {
    here: 'aqui',
    inside: 'em «{{name}}»',
    insideHome: 'em casa',
    outside: 'a {{distance}} de «{{name}}»',
    outsideHome: 'a {{distance}} de casa',
  },
  accuracy: 'num raio de {{distance}}',
  units: {
    m: '{{value}} m',
    km: '{{value}} km',
    ft: '{{value}} pés',
    yd: '{{value}} jardas',
    mi: '{{value}} mi',
  },
  noGeofences: 'Receba um alerta se o telemóvel sair de casa',
  noFix: {
    title: 'Ainda sem localização',
    detail: 'Pergunte ao telemóvel onde está',
    message:
      'O telemóvel de {{name}} ainda não disse onde está. Peça uma atualização ou confirme que tem a localização ligada.',
  },
  map: {
    label: 'Mapa',
    recenter: 'Centrar o mapa',
    zoomIn: 'Aproximar',
    zoomOut: 'Afastar',
    unavailable: 'De momento, não é possível mostrar o mapa',
    noCoverage: 'Não há mapa de ruas para esta zona.',
    unreachable: 'As ruas aparecem quando voltar a ter ligação.',
    attribution: {
      streets: '© contribuidores do OpenStreetMap',
      world: '© GeoNames (CC BY 4.0), modificado',
    },
  },
  locate: {
    send: 'Pedir atualização',
    pending: 'A pedir…',
    slow: {
      title: 'À espera de resposta',
      message: 'Pode demorar até 5 minutos. Pode sair deste ecrã.',
    },
    failed: {
      title: 'O telemóvel não enviou a localização',
      message: 'Pode estar desligado ou sem rede. Pode pedir outra vez.',
    },
    noNewerFix: {
      title: 'Sem localização mais recente',
      message: 'O telemóvel respondeu, mas não sabe onde está. É comum dentro de edifícios.',
    },
    updated: { title: 'Localização atualizada' },
  },
  share: {
    title: 'Partilhar ou abrir a localização',
    open: 'Abrir na aplicação de mapas',
    openDetail: 'Essa aplicação vai ver esta localização',
    openFailed: 'Não foi possível abrir uma aplicação de mapas',
    send: 'Enviar as coordenadas',
    sendFailed: 'Não foi possível partilhar a localização',
    message: 'Última localização de {{name}}: {{coordinates}} ({{details}})',
  },
  playSound: {
    title: 'Fazer tocar o telemóvel',
    detail: 'Ajuda a encontrá-lo quando se perde',
    confirmTitle: 'Fazer tocar o telemóvel de {{name}}?',
    confirmMessage: 'Vai tocar no volume máximo, o que pode assustar {{name}}.',
    confirm: 'Tocar agora',
    pending: 'À espera do telemóvel…',
    applied: 'Começou a tocar',
    appliedDetail: 'Pedido {{time}}',
    failed: 'Não tocou',
    failedDetail: 'Pode estar desligado ou sem rede. Toque para tentar de novo.',
  },
};
