name: {fr: calamar, en: squid}
plural: {fr: calamars, en: squid}
aliases: [calmar, encornet, calamari, seiche, cuttlefish, calamard, حبار, كلمار]
unit: g
grams: {piece: 150}
sold: {by: weight, size: 250}
edible: 0.8
contains: [shellfish]
substitutes: [prawns, white_fish_fillet]
nutrients: {source: usda-sr:15175, kcal: 92, protein: 15.58, fat: 1.38, carbohydrate: 3.08}
