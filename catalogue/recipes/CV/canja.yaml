title: {fr: Canja de galinha, en: Canja de galinha}
aliases: [kanja di galinha]
summary:
  fr: Soupe épaisse de poulet au riz, servie au Nouvel An, aux veillées et à quiconque est souffrant.
  en: A thick chicken and rice soup, served at New Year, at wakes and to anyone unwell.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
occasions: [ceremony, christmas]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [drumstick beige, carrot, mint]}
ingredients:
  - 600 g chicken | en morceaux, sans peau | in pieces, skinned
  - 1 onion | haché | chopped
  - 2 clove garlic | haché | chopped
  - 1 tbsp olive_oil
  - 1 bay_leaf
  - 2 l water
  - 260 g short_grain_rice
  - 2 carrot | en dés | diced
  - 3 sprig mint optional
  - salt
steps:
  - fr: Faites raidir le poulet 8 min dans l’huile d’olive avec l’oignon, l’ail et le laurier.
    en: Seal the chicken in the olive oil with the onion, garlic and bay leaf for 8 min.
  - fr: Ajoutez l’eau et du sel et laissez frémir 30 min, jusqu’à ce que le jus soit clair. Sortez la viande et effilochez-la.
    en: Add the water and salt and simmer for 30 min, until the juices run clear. Lift out the meat and shred it.
  - fr: Cuisez le riz rond et les carottes 28 min dans le bouillon, en remuant pour qu’il devienne crémeux.
    en: Cook the short-grain rice and carrots in the broth for 28 min, stirring so that it turns creamy.
  - fr: Remettez le poulet et posez une feuille de menthe dans chaque bol.
    en: Return the chicken and put a mint leaf in each bowl.
