title: {fr: Garau-garau, en: Garau-garau}
aliases: [shinkafa da wake]
summary:
  fr: Riz et niébé arrosés d’huile à l’oignon, poudrés de piment et couverts de crudités, le déjeuner populaire de Kano.
  en: Rice and beans with onion oil, a dusting of chilli and raw salad on top, Kano’s everyman lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 1
same_as: bf-benga
art: {vessel: enamel, plating: crown, base: rice beige, toppings: [beans cream, tomato, cucumber, leaves light_green], finish: spice}
ingredients:
  - 260 g rice
  - 160 g black_eyed_peas
  - 3 tbsp vegetable_oil
  - 1 onion
  - 1 tsp chilli_powder optional
  - 1 tsp ground_ginger
  - 2 tomato
  - 0.5 cucumber optional
  - 0.5 lettuce optional
  - salt
steps:
  - fr: Plongez le niébé dans une grande casserole d’eau, tenez-le 10 min à gros bouillons, puis 25 min à feu moyen.
    en: Put the black-eyed beans in a big pan of water, hold at a hard boil for 10 min, then over medium heat for 25 min.
  - fr: Ajoutez le riz lavé, salez et ajustez l’eau à un doigt au-dessus. Couvrez et laissez absorber 20 min à feu doux.
    en: Add the washed rice, season and adjust the water to a finger’s width above it. Cover and let it absorb over low heat for 20 min.
  - fr: Pendant ce temps, brunissez l’oignon en anneaux 8 min dans l’huile. Mélangez le piment, le gingembre et un peu de sel.
    en: Meanwhile, brown the onion rings in the oil for 8 min. Mix the chilli powder, ginger and a little salt.
  - fr: Arrosez chaque assiette d’huile à l’oignon, poudrez d’épices et coiffez de laitue, de tomates et de concombre émincés.
    en: Drizzle each plate with the onion oil, dust with the spices and top with sliced lettuce, tomatoes and cucumber.
