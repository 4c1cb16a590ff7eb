title: {fr: Ngoulou mu mako, en: Ngulu mu mako}
aliases: [porc aux bananes]
summary:
  fr: Porc et plantains cuits dans le même bouillon, le plat de fête des Bembé de la Bouenza.
  en: Pork and plantains cooked in the same broth, the feast dish of the Bembe of Bouenza.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky caramel, toppings: [meat tan, whole_plantain], finish: herbs}
ingredients:
  - 1.1 kg pork | avec la couenne | rind on
  - 7 green_plantain
  - 2 onion
  - 3 tomato
  - 4 clove garlic
  - 1 bunch spring_onion
  - 1 scotch_bonnet optional
  - 1 l water
  - salt
steps:
  - fr: Coupez le porc en gros cubes, salez-le et faites-lui rendre sa graisse 15 min dans une cocotte, couenne dessous.
    en: Cut the pork into large cubes, salt it and render its fat for 15 min in a casserole, rind down.
  - fr: Ajoutez les oignons, l’ail et les tomates hachés, puis l’eau. Couvrez et laissez mijoter 30 min.
    en: Add the chopped onions, garlic and tomatoes, then the water. Cover and simmer for 30 min.
  - fr: Rangez dessus les plantains pelés et coupés en deux, avec le piment entier. Cuisez 40 min, jusqu’à ce qu’ils aient bu presque tout le bouillon.
    en: Arrange the peeled, halved plantains on top, with the whole Scotch bonnet. Cook for 40 min, until they have absorbed most of the broth.
  - fr: Mêlez-y les oignons verts pilés et laissez reposer 5 min.
    en: Stir in the pounded spring onions and rest for 5 min.
