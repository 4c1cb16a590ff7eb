title: {fr: Poulet DG, en: Poulet DG}
aliases: [poulet directeur général, chicken DG]
summary:
  fr: Poulet doré, plantains frits et légumes croquants, le plat du « directeur général » que l’on sert aux invités.
  en: Browned chicken, fried plantain and crisp vegetables, the “managing director’s” dish served to guests.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
goes_with: [cm-sauce-piment]
art: {vessel: plate, plating: pool, sauce: chunky orange, toppings: [plantain, drumstick, carrot, green_beans], finish: herbs}
ingredients:
  - 1.4 kg chicken | en petits morceaux | in small pieces
  - 6 ripe_plantain | jaunes et fermes, pelées | yellow and firm, peeled
  - 3 carrot
  - 200 g green_beans
  - 1 green_pepper
  - 4 tomato
  - 2 onion
  - 4 clove garlic
  - 20 g ginger
  - 2 sprig celery
  - 1 tsp white_pepper
  - 2 tbsp vegetable_oil
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Écrasez l’ail, le gingembre et le céleri avec le poivre blanc et du sel, puis frottez-en le poulet.
    en: Crush the garlic, ginger and celery with the white pepper and salt, then rub into the chicken.
  - fr: Dorez les morceaux 12 min dans une cocotte avec les cuillerées d’huile. Ajoutez les oignons et les tomates hachés, mouillez d’un fond d’eau et cuisez 25 min à couvert, jusqu’à ce que le jus du poulet soit clair.
    en: Brown the pieces for 12 min in a casserole with the spoonfuls of oil. Add the chopped onions and tomatoes and a splash of water, cover and cook for 25 min, until the chicken juices run clear.
  - fr: Pendant ce temps, coupez les plantains en rondelles épaisses et faites-les frire à 175 °C, 5 min par fournée. Égouttez bien.
    en: Meanwhile, cut the plantains into thick rounds and deep-fry at 175 °C for 5 min per batch. Drain well.
  - fr: Ajoutez au poulet les carottes en rondelles, les haricots verts en tronçons et le poivron en lanières. Laissez cuire 10 min à découvert, la sauce doit être courte.
    en: Add the sliced carrots, the green beans in short lengths and the green pepper in strips. Cook uncovered for 10 min, until little sauce is left.
  - fr: Incorporez les plantains sans les écraser et laissez-les s’imprégner 3 min à feu doux.
    en: Fold in the plantains without crushing them and let them soak up the sauce for 3 min over low heat.
