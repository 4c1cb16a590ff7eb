title: {fr: Taliya da manja, en: Taliya da manja}
aliases: [taliya da mai da yaji, taliyar Hausa]
summary:
  fr: Pâtes fines à l’huile rouge, à l’oignon frit et au piment, le repas express des foyers haoussas.
  en: Thin noodles with palm oil, fried onion and chilli, the fast meal of Hausa homes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: regional
keeps: 1
art: {vessel: enamel, plating: crown, base: noodles orange, toppings: [onion brown, tomato, cabbage], finish: spice}
ingredients:
  - 360 g spaghetti | fins | thin
  - 4 tbsp palm_oil
  - 2 onion
  - 1 tsp chilli_powder optional
  - 0.5 tsp ground_ginger
  - 0.5 tsp garlic_powder
  - 2 tomato
  - 120 g cabbage
  - salt
steps:
  - fr: Émincez les oignons et laissez-les roussir 10 min dans l’huile de palme, à feu moyen.
    en: Slice the onions and let them turn russet in the palm oil over medium heat for 10 min.
  - fr: Pendant ce temps, cuisez les spaghettis 8 min à l’eau salée, rincez-les vite et égouttez-les.
    en: Meanwhile, boil the spaghetti in salted water for 8 min, rinse briefly and drain.
  - fr: Préparez le condiment en mêlant le piment, le gingembre, l’ail en poudre et du sel.
    en: Make the table spice by mixing the chilli powder, ginger, garlic powder and salt.
  - fr: Versez l’huile et ses oignons sur les pâtes, saupoudrez du condiment et ajoutez le chou et les tomates crus, coupés fin.
    en: Pour the oil and its onions over the pasta, sprinkle with the spice and add the raw cabbage and tomatoes, finely cut.
