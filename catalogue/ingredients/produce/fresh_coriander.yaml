name: {fr: coriandre fraîche, en: fresh coriander}
aliases: [coriandre, coriander, cilantro, dhania, cotomili, coriander leaves, كزبرة, كزبرة خضراء, قزبر, قزبور, dania, kasbour, kosbor, kosbar, qesbour]
local_names: {DZ: kosbor, KE: dhania, MA: kasbour, MU: cotomili}
unit: bunch
grams: {bunch: 50, sprig: 2.2, tbsp: 3}
sold: {by: bunch}
families: [coriander, herb]
substitutes: [parsley]
nutrients: {source: usda-sr:11165, kcal: 23, protein: 2.13, fat: 0.52, carbohydrate: 3.67}
