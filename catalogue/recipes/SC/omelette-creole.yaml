title: {fr: Omelette créole au thym, en: Creole omelette with thyme}
aliases: [lomlet]
summary:
  fr: Omelette plate à l’oignon vert, à la tomate et au thym du jardin, mangée dans du pain.
  en: A flat omelette with spring onion, tomato and garden thyme, eaten in bread.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pool, base: omelette, toppings: [tomato, bread_slice]}
ingredients:
  - 6 egg
  - 3 spring_onion | ciselés | finely sliced
  - 1 tomato | épépinée, en dés | deseeded and diced
  - 2 sprig thyme
  - 1 bird_chilli optional | haché | chopped
  - 0.5 tsp salt
  - 1 tbsp vegetable_oil
  - 4 bread_roll
steps:
  - fr: Effeuillez le thym sur les œufs et fouettez-les avec le sel, les oignons verts, la tomate et le piment.
    en: Strip the thyme over the eggs and whisk them with the salt, spring onions, tomato and chilli.
  - fr: Coulez le tout dans l’huile chaude et laissez dorer 4 min à feu moyen.
    en: Run it all into the hot oil and let it brown for 4 min on medium heat.
  - fr: Coupez en parts dans la poêle, retournez-les pour 2 min et glissez-les dans les petits pains.
    en: Cut into wedges in the pan, turn them for 2 min and tuck into the bread rolls.
