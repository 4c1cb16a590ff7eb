name: {fr: stockfisch, en: stockfish}
aliases: [okporoko, stock fish, stockfish head]
local_names: {NG: okporoko}
unit: g
grams: {piece: 60}
sold: {by: weight, size: 100}
edible: 0.75
contains: [fish]
families: [cured_fish, white_fish, cod]
substitutes: [salt_cod, dried_fish, dried_mushrooms]
cheaper: [dried_fish]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
