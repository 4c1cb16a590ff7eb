title: {fr: Soupe d’eddoes, en: Eddoe soup}
summary:
  fr: Petits taros fondus dans un bouillon de poulet, le réconfort de la saison des pluies.
  en: Small taros melted into a chicken broth, comfort for the rainy season.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 3
art: {vessel: bowl, plating: pool, sauce: creamy beige, toppings: [cassava white, drumstick, chilli]}
ingredients:
  - 1 kg taro
  - 650 g chicken | en morceaux | in pieces
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 1 scotch_bonnet optional
  - 0.5 tsp black_pepper
  - 1.4 l water
  - salt
steps:
  - fr: Faites bouillir le poulet 15 min dans l’eau avec l’oignon, la tomate, le poivre et du sel.
    en: Boil the chicken in the water for 15 min with the onion, tomato, black pepper and salt.
  - fr: Pelez les taros avec des gants, coupez-les en deux et ajoutez-les avec le piment. Cuisez 30 min, jusqu’à ce qu’ils soient très tendres et le poulet bien cuit.
    en: Wearing gloves, peel and halve the taro and add it with the Scotch bonnet. Cook for 30 min, until very soft and the chicken is cooked through.
  - fr: Réduisez un tiers des taros en purée, délayez-la dans la soupe et laissez-la épaissir 5 min.
    en: Mash a third of the taro, stir it back into the soup and let it thicken for 5 min.
