title: {fr: Ayikple, en: Ayikple}
summary:
  fr: Haricots et farine de maïs grillée cuits au lait de coco, un plat unique des Ewe, ici sans poisson.
  en: Beans and roasted maize flour cooked in coconut milk, an Ewe one-pot meal, here without fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 2
art: {vessel: calabash, plating: crown, base: mash tan, toppings: [beans, tomato, onion]}
ingredients:
  - 160 g black_eyed_peas
  - 240 g maize_flour
  - 250 ml coconut_milk
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 1.4 l water
  - salt
steps:
  - fr: Cuisez le niébé dans l’eau, 10 min à gros bouillons puis 35 min à couvert, sans le laisser éclater.
    en: Cook the beans in the water, 10 min at a hard boil then 35 min covered, without letting them burst.
  - fr: Pendant ce temps, faites blondir la farine de maïs 8 min dans une poêle sèche.
    en: Meanwhile, toast the maize flour in a dry pan for 8 min, until light gold.
  - fr: Ajoutez aux haricots le lait de coco, du sel et les tomates, l’oignon et le piment broyés. Faites bouillir 10 min.
    en: Add the coconut milk, salt and the ground tomatoes, onion and Scotch bonnet to the beans. Boil for 10 min.
  - fr: Incorporez la farine et travaillez 15 min à feu doux, jusqu’à ce que la masse se tienne. Servez en dômes.
    en: Stir in the flour and work it on low for 15 min, until it holds together. Serve in domes.
