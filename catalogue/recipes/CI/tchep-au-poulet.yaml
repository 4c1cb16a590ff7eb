title: {fr: Tchep au poulet, en: Abidjan chicken tchep}
aliases: [tchèp, riz gras ivoirien]
summary:
  fr: Le riz rouge des mariages et des cantines d’Abidjan, venu du Sénégal, avec poulet doré et oignons à la moutarde.
  en: The red rice of Abidjan weddings and canteens, borrowed from Senegal, with browned chicken and mustard onions.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr]
keeps: 1
goes_with: [ci-puree-de-piment, ci-bissap, ci-gnamakoudji]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [drumstick, cabbage, carrot, onion]}
ingredients:
  - 1.3 kg chicken | en morceaux | in pieces
  - 550 g broken_rice
  - 4 onion | hachés | chopped
  - 70 g tomato_paste
  - 4 clove garlic | pilées | pounded
  - 3 carrot
  - 400 g cabbage | en quartiers | in wedges
  - 1 scotch_bonnet optional
  - 1 tbsp mustard
  - 1 stock_cube
  - 6 tbsp vegetable_oil
  - 1.2 l water
  - salt
steps:
  - fr: Dorez le poulet salé 12 min dans les deux tiers de l’huile. Ajoutez la moitié des oignons, l’ail et le concentré de tomate et remuez 6 min.
    en: Brown the salted chicken in two thirds of the oil for 12 min. Add half the onions, the garlic and tomato purée and stir for 6 min.
  - fr: Ajoutez l’eau, le cube, les carottes fendues, le chou et le piment. Cuisez 25 min, puis retirez poulet et légumes.
    en: Add the water, stock cube, split carrots, cabbage and Scotch bonnet. Cook for 25 min, then remove the chicken and vegetables.
  - fr: Versez le riz lavé dans le bouillon, qui doit à peine le recouvrir ; retirez le surplus à la louche. Couvrez et laissez gonfler 30 min à feu très doux, en le retournant une fois.
    en: Pour the washed rice into the broth, which should barely cover it; ladle out any excess. Put on the lid and let it swell on very low heat for 30 min, turning it once.
  - fr: Pendant ce temps, faites croustiller le poulet 8 min à la poêle dans le reste d’huile ; son jus doit être clair. Faites ensuite fondre les autres oignons 10 min avec la moutarde.
    en: Meanwhile, crisp the chicken in the remaining oil for 8 min; its juices must run clear. Then soften the other onions with the mustard for 10 min.
  - fr: Étalez le riz sur un plateau et garnissez de poulet, de légumes et d’oignons.
    en: Spread the rice on a platter and top with the chicken, vegetables and onions.
