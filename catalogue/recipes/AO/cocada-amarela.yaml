title: {fr: Cocada amarela, en: Cocada amarela}
summary:
  fr: Crème de coco râpé aux jaunes d’œufs et à la cannelle, le dessert des grandes occasions en Angola.
  en: A pudding of grated coconut, egg yolks and cinnamon, Angola’s dessert for great occasions.
type: dessert
servings: 8
minutes: 110
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [coconut], finish: spice}
ingredients:
  - 1 fresh_coconut
  - 250 g sugar
  - 6 egg | les jaunes | yolks only
  - 3 cloves
  - 1 tsp cinnamon
  - 650 ml water
steps:
  - fr: Faites un sirop léger avec l’eau, le sucre et les clous de girofle, 10 min à ébullition, puis retirez ces derniers.
    en: Make a light syrup of the water, sugar and cloves, boiling for 10 min, then remove the cloves.
  - fr: Ajoutez la chair de la noix de coco finement râpée et cuisez 15 min, jusqu’à ce qu’elle soit translucide.
    en: Add the finely grated coconut flesh and cook for 15 min, until translucent.
  - fr: Détendez les jaunes d’œufs avec une louche de sirop, reversez et remuez 6 min à feu très doux, jusqu’à épaississement.
    en: Loosen the egg yolks with a ladle of syrup, pour back and stir for 6 min over very low heat, until thick.
  - fr: Répartissez en coupes, poudrez de cannelle et laissez 1 h au frais.
    en: Divide among dishes, dust with the cinnamon and chill for 1 h.
