title: {fr: Tagen ferik, en: Tagen ferik}
aliases: [freekeh bel lahma, طاجن فريك]
summary:
  fr: Blé vert fumé cuit au four avec du bœuf, le plat que l’on offre aux hôtes en Haute-Égypte.
  en: Smoky green wheat baked with beef, the dish offered to guests in Upper Egypt.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
frequency: regional
keeps: 2
freezes: true
goes_with: [eg-salata-baladi]
art: {vessel: clay, plating: crown, base: couscous khaki, toppings: [meat, onion brown]}
ingredients:
  - 300 g freekeh
  - 450 g beef | en cubes | cubed
  - 2 onion | hachés | chopped
  - 2 tbsp ghee
  - 1 tbsp tomato_paste
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 1 l water
  - salt
steps:
  - fr: Faites roussir le bœuf et les oignons 12 min dans le ghee. Ajoutez le concentré de tomate, la cannelle, le poivre, du sel et l’eau, et laissez cuire à couvert 1 h à feu doux.
    en: Brown the beef and onions in the ghee for 12 min. Add the tomato purée, cinnamon, pepper, salt and water, and cook, covered, for 1 h over low heat.
  - fr: Pendant ce temps, lavez le frik à plusieurs eaux en retirant la balle qui flotte.
    en: Meanwhile, wash the freekeh in several waters, removing any chaff that floats.
  - fr: Mélangez-le à la viande dans un plat en terre ; le bouillon doit le dépasser d’un doigt.
    en: Mix it with the meat in a clay dish; the broth should stand a finger above it.
  - fr: Cuisez 35 min au four préchauffé à 190 °C sous un couvercle, puis 10 min sans, pour griller le dessus.
    en: Bake in a preheated oven at 190 °C for 35 min with a lid, then 10 min without, to toast the top.
