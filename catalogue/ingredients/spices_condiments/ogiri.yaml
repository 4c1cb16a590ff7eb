name: {fr: ogiri, en: ogiri}
aliases: [ogili, ogiri Igbo]
unit: g
grams: {tsp: 5}
sold: {by: seasoning}
contains: [sesame]
families: [pistachio_or_egusi, egusi, locust_bean]
substitutes: [soumbala, vegetable_stock_cube]
nutrients: {source: usda-sr:16113, kcal: 212, protein: 17.72, fat: 11, carbohydrate: 14.36, estimate: true}
