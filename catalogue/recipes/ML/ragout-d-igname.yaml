title: {fr: Ragoût d’igname au mouton, en: Yam and mutton stew}
aliases: [kou, ku]
summary:
  fr: Igname fondante dans un bouillon de mouton au céleri, très demandée les soirs de ramadan.
  en: Soft yam in a mutton and celery broth, much in demand on Ramadan evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
occasions: [iftar]
keeps: 3
art: {vessel: pot, plating: pool, sauce: smooth orange, toppings: [cassava cream, meat], finish: herbs}
ingredients:
  - 550 g lamb | en morceaux | in pieces
  - 1 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 tbsp tomato_paste
  - 1.1 kg yam
  - 2 sprig celery
  - 3 clove garlic
  - 0.5 tsp black_pepper
  - salt
steps:
  - fr: Faites dorer le mouton et les oignons 10 min dans l’huile. Ajoutez le concentré de tomate, du sel et de l’eau pour bien couvrir, et cuisez 45 min.
    en: Brown the lamb and onions in the oil for 10 min. Add the tomato purée, salt and water to cover well, and cook for 45 min.
  - fr: Pendant ce temps, pelez généreusement l’igname, coupez-la en gros cubes et rincez-la. Pilez le céleri, l’ail et le poivre.
    en: Meanwhile, peel the yam thickly, cut it into large cubes and rinse. Pound the celery, garlic and pepper.
  - fr: Cuisez l’igname 22 min dans le bouillon, jusqu’à ce qu’elle se fende sous la fourchette.
    en: Cook the yam in the broth for 22 min, until it splits under a fork.
  - fr: Ajoutez la pâte de céleri et laissez épaissir 5 min sans couvercle.
    en: Add the celery paste and let it thicken uncovered for 5 min.
