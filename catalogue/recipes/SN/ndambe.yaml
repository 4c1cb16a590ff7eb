title: {fr: Ndambé, en: Ndambe}
aliases: [ndàmbe, ragoût de niébé]
summary:
  fr: Ragoût de niébé à la tomate et à la patate douce, servi le soir en famille, ici sans viande.
  en: Black-eyed beans stewed with tomato and sweet potato for the family dinner, here without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
goes_with: [sn-pain, sn-sauce-kaani]
advance:
  hours: 8
  fr: Faites tremper le niébé dans trois fois son volume d’eau.
  en: Soak the black-eyed beans in three times their volume of water.
art: {vessel: enamel, plating: pool, sauce: beans rust, toppings: [cassava orange, chilli]}
ingredients:
  - 320 g black_eyed_peas
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | écrasé | crushed
  - 70 g tomato_paste
  - 400 g sweet_potato | pelées, en cubes | peeled, cubed
  - 1 bay_leaf
  - 1 scotch_bonnet optional
  - 1 tbsp vinegar
  - salt
steps:
  - fr: Égouttez le niébé, couvrez-le d’eau fraîche et faites-le bouillir fort 10 min, puis doucement 20 min.
    en: Drain the beans, cover with fresh water and boil hard for 10 min, then gently for 20 min.
  - fr: Dans une cocotte, blondissez les oignons 7 min dans l’huile. Ajoutez l’ail et le concentré de tomate et laissez-le foncer 3 min.
    en: In a casserole, fry the onions in the oil for 7 min until pale gold. Add the garlic and tomato purée and let it darken for 3 min.
  - fr: Ajoutez le niébé, la patate douce, le laurier, le piment entier, du sel et de l’eau de cuisson à hauteur. Mijotez 30 min.
    en: Add the beans, sweet potato, bay leaf, whole Scotch bonnet, salt and cooking water to cover. Simmer for 30 min.
  - fr: Quand les grains s’écrasent et que la sauce est courte, retirez le piment et réveillez avec le vinaigre.
    en: When the beans crush easily and little sauce is left, remove the chilli and brighten with the vinegar.
