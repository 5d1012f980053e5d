import type * as en from '../en';

export const geofences: typeof en.geofences = {
  title: 'Locais seguros',
  explanation:
    'Recebe um alerta quando o telemóvel de {{name}} está fora de todos estes locais. A localização é enviada de tempos a tempos, por isso o alerta pode chegar algum tempo depois da saída.',
  emptyTitle: 'Ainda sem locais seguros',
  emptyMessage:
    'Adicione a casa e outros locais habituais e receba um alerta se {{name}} sair deles.',
  add: 'Adicionar local seguro',
  new: 'Novo local seguro',
  edit: 'Editar local seguro',
  save: 'Guardar local seguro',
  name: 'Nome',
  nameHint: 'Por exemplo, Casa ou Centro de dia',
  chooseHint: 'Toque no mapa onde fica este local.',
  moveHint: 'Toque no mapa para mover o círculo.',
  showWorld: 'Mostrar uma área maior',
  showStreets: 'Mostrar as ruas',
  radius: 'Distância do centro',
  radiusDetail: 'Até {{distance}} do centro',
  useFix: 'Usar a localização do telemóvel',
  coordinates: 'Coordenadas',
  coordinatesHint: 'Também as pode colar de uma aplicação de mapas',
  centerInvalid: 'Toque no mapa ou escreva coordenadas como 38.7223, -9.1393',
  delete: 'Eliminar local seguro',
  deleteTitle: 'Eliminar «{{name}}»?',
  deleteMessage:
    'Deixa de contar como local seguro. Sem locais seguros, não recebe alertas quando {{name}} sair.',
};
