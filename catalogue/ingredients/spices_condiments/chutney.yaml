name: {fr: chutney, en: chutney}
aliases: [blatjang, chutney de fruits, fruit chutney]
unit: g
grams: {tbsp: 18}
sold: {by: jar, size: 450}
components: [mango, dried_apricots, onion, chilli_powder, vinegar, sugar]
substitutes: [apricot_jam, tamarind]
nutrients: {source: usda-sr:19719, kcal: 242, protein: 0.7, fat: 0.2, carbohydrate: 64.4, estimate: true}
