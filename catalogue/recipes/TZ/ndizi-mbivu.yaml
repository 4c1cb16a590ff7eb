title: {fr: Ndizi mbivu za nazi, en: Ndizi mbivu za nazi}
summary:
  fr: Plantains mûrs pochés dans le coco à la cardamome, le dessert des soirs de ramadan sur la côte.
  en: Ripe plantains poached in coconut and cardamom, the dessert of Ramadan evenings on the coast.
type: dessert
servings: 6
minutes: 30
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [whole_plantain yellow, raisin]}
ingredients:
  - 4 ripe_plantain
  - 350 ml coconut_milk
  - 2 tbsp sugar
  - 5 cardamom | gousses écrasées | pods, bruised
  - 2 tbsp raisins
steps:
  - fr: Pelez les plantains, ouvrez-les en long, ôtez la ligne de graines et rangez-les dans une sauteuse.
    en: Peel the plantains, open them lengthways, remove the line of seeds and arrange in a wide pan.
  - fr: Ajoutez le sucre, la cardamome et la moitié du lait de coco, avec de l’eau à mi-hauteur. Faites frémir 14 min.
    en: Add the sugar, cardamom and half the coconut milk, with water to come halfway up. Simmer for 14 min.
  - fr: Couvrez du reste du lait de coco et des raisins secs, et laissez épaissir 6 min sans remuer. Servez tiède.
    en: Cover with the remaining coconut milk and the raisins, and let it thicken for 6 min without stirring. Serve warm.
