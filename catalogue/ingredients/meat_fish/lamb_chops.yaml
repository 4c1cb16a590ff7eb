name: {fr: côtelette d’agneau, en: lamb chop}
plural: {fr: côtelettes d’agneau, en: lamb chops}
aliases: [côtelettes de mouton, mutton chops, lamb cutlets]
unit: g
grams: {piece: 90}
sold: {by: weight, size: 250}
edible: 0.75
contains: [meat]
families: [lamb, red_meat]
substitutes: [boneless_lamb, beef_steak]
nutrients: {source: usda-sr:17236, kcal: 279, protein: 17.18, fat: 22.75, carbohydrate: 0}
