title: {fr: Sauce haricots, en: Guinean bean sauce}
summary:
  fr: Haricots rouges et aubergine en sauce épaisse sur du riz, le déjeuner des jours sans viande.
  en: Red beans and aubergine in a thick sauce over rice, lunch on days without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
starch: {side: gn-riz-etuve, dish: {fr: Sauce haricots, en: Guinean bean sauce}, alternatives: [gn-fonio-nature, sn-pain]}
advance:
  hours: 10
  fr: Laissez les haricots rouges tremper toute la nuit.
  en: Leave the kidney beans to soak overnight.
art: {vessel: clay, plating: beside, base: rice, sauce: beans red, toppings: [aubergine]}
ingredients:
  - 160 g kidney_beans
  - 2 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 1 aubergine | en dés | diced
  - 2 tbsp tomato_paste
  - 1 vegetable_stock_cube
  - 1 scotch_bonnet optional
  - 360 g parboiled_rice for_starch
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Rincez les haricots. Dans une eau propre, faites-les bouillir à gros bouillons 10 min, puis mijoter 50 min, jusqu’à ce qu’ils soient bien tendres. Égouttez-les.
    en: Rinse the beans. Boil them hard in fresh water for 10 min, then simmer for 50 min, until completely tender. Drain.
  - fr: Faites revenir les oignons, l’aubergine et le concentré de tomate 8 min dans l’huile de palme.
    en: Fry the onions, aubergine and tomato purée in the palm oil for 8 min.
  - fr: Ajoutez les haricots, dont une louche écrasée, le cube de bouillon, le piment entier et de l’eau à hauteur. Laissez épaissir 22 min.
    en: Add the beans, one ladleful mashed, with the stock cube, whole Scotch bonnet and water to cover. Let it thicken for 22 min.
  - fr: Pendant ce temps, cuisez le riz dans deux fois son volume d’eau salée, 22 min à couvert et à feu doux, puis servez la sauce dessus.
    en: Meanwhile, cook the rice in twice its volume of salted water, 22 min covered on low heat, then serve the sauce over it.
    for_starch: true
