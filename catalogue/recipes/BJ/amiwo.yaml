title: {fr: Amiwo au poulet, en: Amiwo with chicken}
aliases: [pâte rouge, djèwo, amiwô]
summary:
  fr: Pâte de maïs cuite dans un bouillon tomaté, avec du poulet doré, le plat des jours de fête du Sud.
  en: Maize dough cooked in tomato broth, with browned chicken, the feast-day dish of southern Benin.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 2
art: {vessel: plate, plating: beside, base: ball rust, sauce: onion red, toppings: [drumstick, chilli green]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 320 g maize_flour
  - 5 tomato
  - 2 tbsp tomato_paste
  - 2 onion
  - 3 clove garlic
  - 15 g ginger
  - 1 tbsp ground_crayfish
  - 3 tbsp palm_oil
  - 1 green_chilli optional
  - 1.2 l water
  - salt
steps:
  - fr: Cuisez le poulet 30 min dans l’eau salée avec l’ail et le gingembre écrasés. Sortez-le et gardez le bouillon.
    en: Cook the chicken in the salted water for 30 min with the crushed garlic and ginger. Lift it out and save the broth.
  - fr: Écrasez la moitié des tomates et des oignons. Faites-les frire 8 min dans l’huile de palme avec le concentré de tomate et la poudre de crevettes, puis mouillez du bouillon.
    en: Crush half the tomatoes and onions. Fry them in the palm oil for 8 min with the tomato purée and ground crayfish, then add the broth.
  - fr: À l’ébullition, versez la farine de maïs en pluie et tournez avec force 20 min à feu doux, jusqu’à obtenir une pâte rouge, luisante et ferme.
    en: At the boil, sprinkle in the maize flour and stir hard over low heat for 20 min, to a firm, glossy red dough.
  - fr: Pendant ce temps, passez le poulet 15 min sous le gril, jusqu’à ce que la peau croustille et que le jus soit clair.
    en: Meanwhile, put the chicken under the grill for 15 min, until the skin is crisp and the juices run clear.
  - fr: Hachez le reste des tomates et des oignons avec le piment vert et salez. Démoulez l’amiwo d’un bol mouillé et entourez-le de poulet et de ce condiment.
    en: Chop the remaining tomatoes and onions with the green chilli and season. Turn the amiwo out of a wet bowl and surround it with the chicken and this relish.
