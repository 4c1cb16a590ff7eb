title: {fr: Dodo Ikire, en: Dodo Ikire}
summary:
  fr: Cône noir, doux et piquant de plantain trop mûr, que l’on achète sur la route en traversant Ikire.
  en: A black, sweet and fiery cone of overripe plantain, bought on the road through Ikire.
type: snack
servings: 4
minutes: 45
frequency: regional
keeps: 3
art: {vessel: leaf, plating: pile, toppings: [triangle dark_brown, chilli]}
ingredients:
  - 4 ripe_plantain | très molles, sans moisissure | very soft, free of mould
  - 1 tsp chilli_powder
  - 300 ml palm_oil for_frying
  - 0.25 tsp salt
steps:
  - fr: Coupez la chair des plantains en tout petits morceaux et mêlez-la au piment et à un peu de sel.
    en: Cut the plantain flesh into tiny pieces and mix with the chilli powder and a little salt.
  - fr: Faites-la frire 10 min par fournée dans l’huile de palme à feu moyen, en remuant, jusqu’à obtenir un brun presque noir.
    en: Fry it in the palm oil over medium heat for 10 min per batch, stirring, to a brown that is almost black.
  - fr: Égouttez en appuyant avec une cuillère, puis tassez dans un entonnoir ou de petits gobelets.
    en: Drain, pressing with a spoon, then pack into a funnel or small cups.
  - fr: Démoulez au bout de 15 min, quand les cônes se tiennent.
    en: Unmould after 15 min, when the cones hold together.
