name: {fr: aubergine africaine, en: African aubergine}
plural: {fr: aubergines africaines, en: African aubergines}
aliases: [diakhatou, jaxatu, jakatu, aubergine amère, garden egg, bitter tomato, African eggplant, nyanya chungu, aubergine n’drowa, ntula, nkoyo, goyo, djakhatou]
local_names: {BI: intoryi, GH: garden egg, GM: jakato, LR: bitter ball, ML: n’goyo, NG: garden egg, RW: intoryi, SN: diakhatou, TZ: nyanya chungu, UG: ntula, ZM: impwa}
unit: piece
grams: {piece: 70}
sold: {by: piece, bulk: true}
edible: 0.95
families: [aubergine, vegetable, bitter_vegetable]
substitutes: [aubergine, courgette]
nutrients: {source: usda-sr:11209, kcal: 25, protein: 0.98, fat: 0.18, carbohydrate: 5.88, estimate: true}
