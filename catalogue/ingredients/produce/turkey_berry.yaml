name: {fr: gnangnan, en: turkey berry}
plural: {fr: gnangnan, en: turkey berries}
aliases: [aubergine pois, pea aubergine, abeduru, kwahu nsusua]
local_names: {CI: gnangnan, GH: abeduru}
unit: g
grams: {piece: 2, tbsp: 10}
sold: {by: weight, size: 100}
edible: 0.95
families: [aubergine, vegetable, bitter_vegetable]
substitutes: [african_aubergine, aubergine]
nutrients: {source: usda-sr:11209, kcal: 25, protein: 0.98, fat: 0.18, carbohydrate: 5.88, estimate: true}
