import type * as en from '../en';

export const listedNumbers: typeof en.listedNumbers = {
  title: 'Permitidos e bloqueados',
  number: 'Número de telefone',
  label: 'Nome (opcional)',
  remove: 'Remover',
  removeLabel: 'Remover {{name}}',
  removeTitle: 'Remover {{name}} desta lista?',
  allowlist: {
    tab: 'Permitidos',
    explanation:
      'Estes números podem ligar mesmo com os desconhecidos bloqueados. As horas de silêncio e o limite de repetições continuam a aplicar-se.',
    emptyTitle: 'Sem números permitidos',
    purpose:
      'Deixe uma clínica ou farmácia ligar com os desconhecidos bloqueados, sem ocupar uma fotografia no telemóvel de {{name}}.',
    add: 'Permitir um número',
    save: 'Permitir este número',
    labelHint: 'Por exemplo, o nome da clínica',
    removeMessage: 'Este número não poderá ligar enquanto os desconhecidos estiverem bloqueados.',
  },
  blocklist: {
    tab: 'Bloqueados',
    explanation: 'Estes números nunca fazem tocar o telemóvel. As chamadas ficam no histórico.',
    emptyTitle: 'Sem números bloqueados',
    purpose: 'Impeça burlas ou chamadas incómodas de chegar ao telemóvel de {{name}}.',
    add: 'Bloquear um número',
    save: 'Bloquear este número',
    labelHint: 'Para os outros cuidadores saberem quem é',
    removeMessage: 'Este número será tratado como qualquer outro e poderá voltar a ligar.',
  },
};
