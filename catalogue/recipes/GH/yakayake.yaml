title: {fr: Yakayake et friture, en: Yakayake with fried whitebait}
aliases: [yakeyake, one man thousand]
summary:
  fr: Petits gâteaux vapeur de manioc et minuscules poissons frits, comme au bord de la Volta.
  en: Little steamed cassava cakes and tiny fried fish, as eaten on the banks of the Volta.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 1
art: {vessel: clay, plating: pile, sauce: chunky green, toppings: [bun white, small_fish]}
ingredients:
  - 750 g cassava_dough | bien pressée | well pressed
  - 400 g whitebait
  - 500 ml vegetable_oil for_frying
  - 5 green_chilli optional
  - 1 onion
  - 1 tomato
  - 1 tsp salt
steps:
  - fr: Tamisez la pâte de manioc salée en fines miettes et remplissez-en, sans appuyer, de petites passoires.
    en: Sift the salted cassava dough into fine crumbs and fill small strainers with it, without pressing.
  - fr: Cuisez 20 min à la vapeur, jusqu’à ce que les gâteaux soient spongieux et se démoulent d’une pièce.
    en: Steam for 20 min, until the cakes are spongy and turn out in one piece.
  - fr: Épongez la petite friture, salez-la et saisissez-la 3 min par fournée dans l’huile à 185 °C. Égouttez bien.
    en: Blot and salt the whitebait and fry in the oil at 185 °C for 3 min per batch. Drain well.
  - fr: Écrasez piments, oignon et tomate en sauce verte, à servir avec les gâteaux et les poissons.
    en: Crush the chillies, onion and tomato to a green sauce, to serve with the cakes and the fish.
