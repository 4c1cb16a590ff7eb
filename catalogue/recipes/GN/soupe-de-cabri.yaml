title: {fr: Soupe de cabri, en: Goat soup with cassava}
summary:
  fr: Chèvre et manioc dans un bouillon poivré, servis aux voyageurs dans les haltes de la route de Mamou.
  en: Goat and cassava in a peppery broth, served to travellers at stops on the Mamou road.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 125
art: {vessel: bowl, plating: pool, sauce: clear brown, toppings: [meat, cassava, chilli]}
ingredients:
  - 750 g goat | avec os, en morceaux | on the bone, in pieces
  - 2 onion | hachés | chopped
  - 2 tomato | hachées | chopped
  - 3 selim_pepper | écrasé | crushed
  - 800 g cassava
  - 1 scotch_bonnet
  - 3 spring_onion | ciselés | sliced
  - salt
steps:
  - fr: Passez la chèvre 10 min sous un gril vif pour lui donner un goût de feu.
    en: Put the goat under a fierce grill for 10 min to give it a taste of the fire.
  - fr: Couvrez-la largement d’eau, avec les oignons, les tomates, le poivre de Selim et du sel, et laissez frémir 1 h 15.
    en: Cover it well with water, add the onions, tomatoes, Selim pepper and salt, and simmer for 1 h 15.
  - fr: Épluchez le manioc, enlevez son cœur fibreux et ajoutez-le en morceaux avec le piment entier. Cuisez 30 min à découvert, jusqu’à ce qu’il soit tendre.
    en: Peel the cassava, cut out its fibrous core and add it in pieces with the whole Scotch bonnet. Cook uncovered for 30 min, until tender.
  - fr: Servez en bols, sous une pluie d’oignons verts.
    en: Serve in bowls, showered with the spring onions.
