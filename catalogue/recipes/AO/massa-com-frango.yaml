title: {fr: Massa com frango, en: Massa com frango}
aliases: [pâtes mijotées au poulet, chicken and pasta stew]
summary:
  fr: Pâtes cuites directement dans la sauce du poulet, un dîner en une marmite qui plaît aux enfants.
  en: Pasta cooked right in the chicken’s sauce, a one-pot dinner that children like.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: crown, base: macaroni orange, toppings: [drumstick, carrot]}
ingredients:
  - 600 g chicken_thigh | en morceaux | in pieces
  - 320 g macaroni
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasé | crushed
  - 2 carrot | en rondelles | sliced
  - 3 tbsp tomato_paste
  - 1 bay_leaf
  - 2 tbsp vegetable_oil
  - 1 l water
  - salt
steps:
  - fr: Faites dorer le poulet salé 8 min dans l’huile, puis l’oignon et l’ail 4 min avec lui.
    en: Brown the salted chicken in the oil for 8 min, then the onion and garlic with it for 4 min.
  - fr: Ajoutez le concentré de tomate, les carottes, le laurier et l’eau. Couvrez et laissez cuire 20 min.
    en: Add the tomato purée, carrots, bay leaf and water. Cover and cook for 20 min.
  - fr: Goûtez le bouillon, jetez-y les macaronis et remuez souvent pendant 12 min, jusqu’à ce qu’ils soient tendres dans un fond de sauce.
    en: Taste the broth, throw in the macaroni and stir often for 12 min, until it is tender with a little sauce left.
