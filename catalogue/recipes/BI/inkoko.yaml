title: {fr: Poulet à l’huile de palme, en: Chicken in palm oil sauce}
aliases: [inkoko]
summary:
  fr: Poulet de la cour bouilli, frit, puis recuit dans sa sauce, servi avec du riz aux grandes fêtes.
  en: A yard chicken boiled, fried and then cooked again in its sauce, served with rice on big feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
festive: true
frequency: sometimes
occasions: [christmas, easter, ceremony]
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Poulet à l’huile de palme, en: Chicken in palm oil sauce}, alternatives: [rw-ubugali, cm-plantains-frits]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust red, toppings: [drumstick]}
ingredients:
  - 1.2 kg chicken | fermier, en morceaux | free-range, in pieces
  - 1 leek | en tronçons | in lengths
  - 700 ml water
  - 3 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | écrasé | crushed
  - 4 tomato | pelées | peeled
  - 1 bird_chilli optional
  - 340 g rice for_starch
  - salt
steps:
  - fr: Faites bouillir le poulet 40 min à couvert avec le poireau, l’eau et du sel. Égouttez-le en gardant le jus.
    en: Boil the chicken with the leek, water and salt for 40 min, covered. Drain it and keep the liquid.
  - fr: Chauffez l’huile de palme et faites-y frire les morceaux 10 min, jusqu’à ce que la peau soit cuivrée.
    en: Heat the palm oil and fry the pieces in it for 10 min, until the skin is coppery.
  - fr: Ajoutez les oignons, l’ail et les tomates écrasées, puis, après 6 min, le jus et le piment entier.
    en: Add the onions, garlic and crushed tomatoes and, after 6 min, the liquid and the whole chilli.
  - fr: Laissez réduire 20 min à découvert, jusqu’à ce que la chair se détache de l’os.
    en: Reduce with no lid for 20 min, until the flesh comes away from the bone.
  - fr: Pendant ce temps, faites gonfler le riz 18 min à couvert et à petit feu, dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice for 18 min, covered and on low heat, in twice its volume of salted water.
    for_starch: true
