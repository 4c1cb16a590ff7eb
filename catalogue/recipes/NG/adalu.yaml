title: {fr: Adalu, en: Adalu}
aliases: [beans and corn porridge, ewa alagbado]
summary:
  fr: Potée yoruba de niébé et de maïs frais, cuisinée à la saison des épis, ici dans sa version sans poisson.
  en: A Yoruba pottage of beans and fresh corn, cooked when the cobs come in, here in its version without fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [ng-dodo]
art: {vessel: calabash, plating: pool, sauce: beans orange, toppings: [chickpeas yellow]}
ingredients:
  - 280 g black_eyed_peas
  - 3 corn_cob
  - 1 onion
  - 1 red_pepper
  - 1 tsp chilli_powder optional
  - 3 tbsp palm_oil
  - 1.4 l water
  - salt
steps:
  - fr: Portez le niébé rincé à gros bouillons dans l’eau pendant 10 min, puis baissez le feu et laissez cuire à couvert 25 min.
    en: Bring the rinsed black-eyed beans to a rolling boil in the water for 10 min, then lower the heat and cook, covered, for 25 min.
  - fr: Égrenez les épis de maïs au couteau, ajoutez les grains et cuisez encore 25 min.
    en: Slice the kernels off the corn cobs, add them and cook for another 25 min.
  - fr: Râpez ou mixez l’oignon et le poivron. Incorporez-les avec le piment, l’huile de palme et du sel.
    en: Grate or blend the onion and red pepper. Stir them in with the chilli powder, palm oil and salt.
  - fr: Laissez mijoter 15 min à découvert, en remuant, jusqu’à ce que le niébé enrobe le maïs d’une sauce épaisse.
    en: Simmer uncovered for 15 min, stirring, until the beans cloak the corn in a thick sauce.
