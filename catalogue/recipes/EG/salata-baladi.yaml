title: {fr: Salata baladi, en: Salata baladi}
aliases: [سلطة بلدي]
summary:
  fr: La salade hachée de tous les jours, dont on boit le jus vinaigré à la fin.
  en: The everyday chopped salad, whose vinegary juice is drunk at the end.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, base: salad red, toppings: [cucumber, tomato, onion], finish: herbs}
ingredients:
  - 4 tomato
  - 1 cucumber
  - 1 red_onion
  - 0.5 bunch rocket
  - 1 lime
  - 1 tbsp vinegar
  - 1 tsp cumin
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Hachez l’oignon rouge et frottez-le avec le cumin, le vinaigre et du sel.
    en: Chop the red onion and rub it with the cumin, vinegar and salt.
  - fr: Ajoutez les tomates et le concombre en petits cubes, puis la roquette ciselée.
    en: Add the tomatoes and cucumber in small cubes, then the shredded rocket.
  - fr: Arrosez d’huile et de citron vert et laissez le jus se former 10 min.
    en: Dress with the oil and lime and let the juices gather for 10 min.
