title: {fr: Misao, en: Misao}
aliases: [mi sao, minesao]
summary:
  fr: Nouilles sautées d’origine chinoise, ici aux légumes et à l’œuf, sans viande, un dîner courant dans les villes.
  en: Fried noodles of Chinese origin, here with vegetables and egg and no meat, a common supper in the towns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: plate, plating: crown, base: noodles caramel, toppings: [carrot, cabbage, pepper green], finish: herbs}
ingredients:
  - 300 g egg_noodles
  - 3 egg
  - 2 carrot
  - 200 g cabbage
  - 1 leek
  - 1 green_pepper
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp soy_sauce
  - 2 tbsp vegetable_oil
steps:
  - fr: Ébouillantez les nouilles 4 min et passez-les sous l’eau froide. Taillez en julienne les carottes, le chou, le poireau et le poivron.
    en: Boil the noodles for 4 min and run them under cold water. Cut the carrots, cabbage, leek and green pepper into fine strips.
  - fr: Faites prendre les œufs battus 2 min dans un peu de l’huile, roulez-les et coupez-les en rubans.
    en: Set the beaten eggs in a little of the oil for 2 min, roll them up and cut into ribbons.
  - fr: Faites sauter les légumes et l’ail 5 min à feu très vif dans le reste d’huile.
    en: Stir-fry the vegetables and garlic in the remaining oil over very high heat for 5 min.
  - fr: Ajoutez les nouilles et la sauce soja, remuez 3 min et couronnez des rubans d’œuf.
    en: Add the noodles and soy sauce, toss for 3 min and crown with the egg ribbons.
