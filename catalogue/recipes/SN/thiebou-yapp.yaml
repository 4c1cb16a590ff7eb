title: {fr: Thiébou yapp, en: Thiebou yapp}
aliases: [ceebu yàpp, riz à la viande, tiep yapp]
summary:
  fr: Le riz au mouton des baptêmes et des mariages, bruni par les sucs de la viande et coiffé d’oignons moutardés.
  en: The mutton rice of naming days and weddings, browned by the meat juices and topped with mustard onions.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 125
festive: true
frequency: everyday
occasions: [ceremony, eid_adha]
keeps: 1
goes_with: [sn-sauce-kaani, sn-jus-de-gingembre, sn-bissap]
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [meat, egg, olive, onion caramel]}
ingredients:
  - 1 kg lamb | en morceaux | in pieces
  - 6 tbsp vegetable_oil
  - 4 onion | en dés | diced
  - 4 clove garlic | pilé | pounded
  - 1.5 tsp black_pepper
  - 2 bay_leaf
  - 1 stock_cube
  - 800 g broken_rice
  - 2 carrot | en petits dés | finely diced
  - 2 tbsp mustard
  - 1 tbsp vinegar
  - 60 g green_olives optional
  - 3 egg optional
  - salt
steps:
  - fr: Faites rissoler le mouton salé 15 min à feu vif dans les trois quarts de l’huile, jusqu’à ce que le fond de la marmite soit bien brun.
    en: Fry the salted lamb in three quarters of the oil over high heat for 15 min, until the bottom of the pot is well browned.
  - fr: Dorez-y la moitié des oignons 8 min. Ajoutez l’ail, le poivre, le laurier et le cube, couvrez largement d’eau et mijotez 50 min à couvert.
    en: Brown half the onions with it for 8 min. Add the garlic, pepper, bay leaves and stock cube, cover well with water and simmer, covered, for 50 min.
  - fr: "Sortez la viande. Versez le riz lavé dans le bouillon, qui doit le couvrir d’un doigt : retirez le surplus ou complétez d’eau. Reposez la viande dessus et cuisez 30 min à l’étouffée, à tout petit feu."
    en: Lift out the meat. Tip the washed rice into the broth, which should cover it by a finger; ladle some off or add water. Put the meat back on top and cook, tightly covered, on the lowest heat for 30 min.
  - fr: Pendant ce temps, faites durcir les œufs 10 min et étuvez 15 min les carottes et les derniers oignons dans le reste d’huile, avec la moutarde, le vinaigre et les olives.
    en: Meanwhile, hard-boil the eggs for 10 min, and stew the carrots and remaining onions for 15 min in the rest of the oil with the mustard, vinegar and olives.
  - fr: Égrenez le riz dans un plat et garnissez-le de viande, de sauce et de quartiers d’œuf.
    en: Fork the rice onto a platter and top it with the meat, the relish and wedges of egg.
