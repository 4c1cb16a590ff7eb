name: {fr: céleri, en: celery}
aliases: [céleri branche, céleri feuille, celery stick, krafes, celery stalk, celery rib, كرفس, كرافس, krafess]
unit: g
grams: {piece: 50, sprig: 15, bunch: 200, ml: 0.47}
sold: {by: bunch}
edible: 0.9
families: [celery, vegetable]
substitutes: [parsley, fennel]
nutrients: {source: usda-sr:11143, kcal: 16, protein: 0.69, fat: 0.17, carbohydrate: 2.97}
