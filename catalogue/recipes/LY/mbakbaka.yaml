title: {fr: Mbakbaka, en: Mbakbaka}
aliases: [imbakbaka, mbekbka, مبكبكة]
summary:
  fr: Pâtes cuites à même une sauce pimentée qui fait « bak-bak », le plat des pique-niques et des soirées entre amis.
  en: Pasta cooked right in a chilli sauce that goes “bak-bak”, the dish of picnics and nights with friends.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 1
goes_with: [ly-shahi-cacahuetes]
art: {vessel: pot, plating: crown, base: macaroni red, toppings: [drumstick, chilli green]}
ingredients:
  - 360 g macaroni | courts | short
  - 700 g chicken | en petits morceaux | in small pieces
  - 1 onion | haché | chopped
  - 4 tbsp tomato_paste
  - 3 green_chilli optional
  - 5 clove garlic | écrasé | crushed
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 tsp turmeric
  - 2 tsp paprika
  - 3 tbsp olive_oil
  - 1.5 l water
  - salt
steps:
  - fr: Dans une marmite, dorez le poulet et l’oignon 8 min dans l’huile.
    en: In a pot, brown the chicken and onion in the oil for 8 min.
  - fr: Ajoutez le concentré de tomate, le curcuma, le paprika, les piments entiers et du sel, puis l’eau. Faites bouillir 28 min, jusqu’à ce que le jus du poulet soit clair.
    en: Add the tomato purée, turmeric, paprika, whole chillies and salt, then the water. Boil for 28 min, until the chicken juices run clear.
  - fr: Jetez les macaronis crus dans la sauce et cuisez 12 min à découvert, en remuant ; les pâtes doivent encore baigner dans la sauce.
    en: Throw the dry macaroni into the sauce and cook, uncovered, for 12 min, stirring; it should stay a little soupy.
  - fr: Ajoutez l’ail et le baharat, laissez reposer 2 min à couvert et mangez à la cuillère.
    en: Add the garlic and baharat, leave, covered, for 2 min and eat with spoons.
