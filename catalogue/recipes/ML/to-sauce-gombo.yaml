title: {fr: Tô de mil sauce gombo, en: Millet tô with okra sauce}
aliases: [toh]
summary:
  fr: Pâte de mil ferme trempée dans une sauce filante, le repas du soir des Bambara et des Dogon.
  en: Firm millet paste dipped in a stretchy sauce, the evening meal of the Bambara and Dogon.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: okra green, toppings: [chilli]}
ingredients:
  - 380 g millet_flour
  - 1.5 l water | pour le tô | for the tô
  - 350 g okra | hachés fin | finely chopped
  - 1 onion | pilé | pounded
  - 1.5 tbsp soumbala
  - 1 dried_chilli
  - 1 pinch potash
  - salt
steps:
  - fr: Délayez un tiers de la farine de mil dans un peu de l’eau froide, versez dans le reste bouillant et cuisez 8 min en bouillie.
    en: Slake a third of the millet flour in a little of the cold water, pour it into the rest at the boil and cook to a gruel for 8 min.
  - fr: Ajoutez le reste de farine par poignées en battant fort contre la paroi. Travaillez 12 min à feu doux, puis moulez dans des bols mouillés.
    en: Add the remaining flour by the handful, beating hard against the side of the pot. Work it on low heat for 12 min, then mould in wet bowls.
  - fr: Couvrez tout juste d’eau les gombos, l’oignon, le soumbala et le piment pilés. Ajoutez la potasse et du sel et faites bouillir 15 min sans couvercle.
    en: Barely cover the okra, onion and pounded locust beans and chilli with water. Add the potash and salt and boil uncovered for 15 min.
  - fr: Fouettez la sauce pour qu’elle file. Démoulez le tô raffermi et trempez-y chaque bouchée.
    en: Whisk the sauce until it draws. Turn out the firmed tô and dip each mouthful.
