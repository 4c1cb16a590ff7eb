name: {fr: concentré de tomate, en: tomato purée}
aliases: [tomato paste, tomate concentrée, double concentré de tomate, pâte de tomate, معجون طماطم, معجون الطماطم, طماطم مصبرة, tin tomato, sachet tomato, Gino, tomate double concentré, tomate pâte]
local_names: {GH: tomato paste, KE: tomato paste, NG: tomato paste, SN: tomate concentrée}
unit: g
grams: {tbsp: 16, tin: 70, sachet: 70}
sold: {by: tin}
families: [tomato]
substitutes: [tinned_tomatoes, tomato]
nutrients: {source: usda-sr:11546, kcal: 82, protein: 4.32, fat: 0.47, carbohydrate: 18.91}
