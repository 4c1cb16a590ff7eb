title: {fr: Mbakhalou yapp, en: Mbakhalou yapp}
aliases: [mbaxalu yàpp, mbakhal à la viande]
summary:
  fr: Riz très tendre bouilli avec du mouton, presque sans huile, que l’on cuisine dans les jours qui suivent la Tabaski.
  en: Very soft rice boiled with mutton and almost no oil, cooked in the days after Tabaski.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
occasions: [eid_adha]
keeps: 1
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [meat, aubergine light_green, chilli]}
ingredients:
  - 600 g lamb | en morceaux | in pieces
  - 1.8 l water
  - 2 onion
  - 2 tomato
  - 1 tbsp tomato_paste
  - 2 african_aubergine
  - 1 scotch_bonnet optional
  - 4 spring_onion
  - 2 clove garlic
  - 1 tsp black_pepper
  - 500 g broken_rice
  - salt
steps:
  - fr: Faites rendre sa graisse au mouton 8 min dans une marmite à feu moyen. Versez l’eau, portez à ébullition et écumez.
    en: Let the lamb give up its fat in a pot over medium heat for 8 min. Add the water, bring to the boil and skim.
  - fr: Ajoutez les oignons et les tomates hachés, le concentré et du sel. Laissez cuire à couvert 35 min à feu doux, puis ajoutez les aubergines et le piment entiers, et laissez cuire 15 min.
    en: Add the chopped onions and tomatoes, the tomato purée and salt. Cook, covered, for 35 min over low heat, then put in the whole aubergines and Scotch bonnet, and cook for 15 min.
  - fr: Réservez les aubergines et le piment. Pilez les oignons verts, l’ail et le poivre et jetez-les dans le bouillon avec le riz.
    en: Set the aubergines and chilli aside. Pound the spring onions, garlic and pepper and add them to the broth with the rice.
  - fr: Cuisez 25 min à feu doux en remuant parfois. Le riz doit rester humide et s’étaler dans le plat ; reposez les légumes dessus.
    en: Cook on low heat for 25 min, stirring occasionally. The rice should stay wet and spread in the dish; put the vegetables back on top.
