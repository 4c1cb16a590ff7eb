title: {fr: Chapati madondo, en: Chapati madondo}
aliases: [chapo madondo, madondo]
summary:
  fr: Haricots rouges en sauce et chapati, le déjeuner des ouvriers dans les cantines de tôle de Nairobi.
  en: Stewed red beans and chapati, the workers’ lunch in Nairobi’s tin-roofed canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
art: {vessel: enamel, plating: beside, base: chapati, sauce: beans crimson, toppings: [pepper green]}
ingredients:
  - 1 red_onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 2 tbsp vegetable_oil
  - 3 tomato | hachées | chopped
  - 1 tsp paprika
  - 2 tin tinned_kidney_beans | rincés | rinsed
  - 250 ml water
  - 3 tbsp fresh_coriander
  - 4 chapati
  - salt
steps:
  - fr: Faites revenir l’oignon et le poivron vert dans l’huile 4 min, puis couvrez 5 min avec les tomates, le paprika et du sel.
    en: Fry the onion and green pepper in the oil for 4 min, then cover for 5 min with the tomatoes, paprika and salt.
  - fr: Ajoutez les haricots rouges et l’eau ; faites bouillir 10 min en en pressant quelques-uns contre la paroi.
    en: Add the kidney beans and water; boil for 10 min, pressing a few against the side.
  - fr: Servez en bols avec la coriandre et les chapatis chauds coupés en rubans.
    en: Serve in bowls with the coriander and the warm chapatis cut into ribbons.
