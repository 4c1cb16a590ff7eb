name: {fr: poivron, en: sweet pepper}
plural: {fr: poivrons, en: sweet peppers}
aliases: [bell pepper, capsicum, poivron jaune, yellow bell pepper, orange bell pepper, فلفل حلو, فلفل رومي]
unit: piece
grams: {piece: 150, ml: 0.76}
sold: {by: piece, bulk: true}
edible: 0.82
components: [green_pepper, red_pepper]
substitutes: [courgette]
nutrients: {source: usda-sr:11333, kcal: 20, protein: 0.86, fat: 0.17, carbohydrate: 4.64}
