replace_onion:
  questions:
    - Remplacer l’oignon
    - Shallots instead of onion
    - Can I leave out the onion?
  fr: Dans la plupart des sauces, vous pouvez l’omettre et faire revenir du céleri, du poivron ou du chou émincé pour donner du corps. Un plat bâti sur lui, comme le yassa, ne sera plus le même.
  en: In most stews you can leave it out, and fry sliced celery, bell pepper or cabbage for body. A dish built on it, such as yassa, will not be the same.
  options:
    - fr: Le plus proche reste 3 échalotes ou 1 poireau par bulbe.
      en: The closest is 3 shallots or 1 leek for each bulb.

replace_tomato:
  questions:
    - Remplacer les tomates
    - Tinned tomatoes instead of fresh
    - Stew without tomatoes
  fr: Mixez du poivron rouge avec de l’oignon, et un peu de carotte ou de potiron cuits pour le corps. Un filet de citron rend l’acidité.
  en: Blend red bell pepper with onion, and a little cooked carrot or pumpkin for body. A squeeze of lemon brings back the sharpness.
  options:
    - fr: Pour 500 g de fraîches, vous pouvez aussi prendre 400 g de tomates en conserve, ou 3 cuillères à soupe de concentré de tomate délayé.
      en: For 500 g of fresh, you can also use 400 g of tinned tomatoes, or 3 tablespoons of tomato paste, thinned.

replace_sweet_pepper:
  questions:
    - Remplacer le poivron
    - Substitute for tatashe
    - Remplacer le poivron vert
  fr: Dans une base mixée, mettez une tomate de plus et 1 petite cuillère de paprika doux. En morceaux, prenez de la courgette ou de la carotte, ou omettez-le.
  en: In a blended base, use one more tomato and 1 teaspoon of sweet paprika. For pieces, use courgette or carrot, or leave it out.

replace_okra:
  questions:
    - Remplacer le gombo
    - Dried okra instead of fresh
    - Frozen okra instead of fresh
  fr: Pour une sauce filante, prenez de la corète ou du lalo. Comme simple légume, la courgette ou les haricots verts conviennent.
  en: For a soup that draws, use jute leaves or baobab leaf powder. As a plain vegetable, courgette or green beans will do.
  options:
    - fr: Une cuillerée d’ogbono fait filer aussi.
      en: A spoonful of ogbono also makes it draw.
    - fr: Le gombo surgelé s’emploie à poids égal, et le gombo séché cuillerée par cuillerée.
      en: Frozen okra works weight for weight, and dried okra a spoonful at a time.

replace_bitterleaf:
  questions:
    - Remplacer les feuilles de ndolé
    - Spinach instead of bitter leaf
  fr: Prenez du chou kale ou des épinards bien essorés, ajoutés en fin de cuisson. Une poignée de roquette rend un peu d’amertume, mais le plat restera plus doux.
  en: Use kale or well-squeezed spinach, added towards the end. A handful of rocket brings back some bitterness, but the dish will be milder.

replace_ugu:
  questions:
    - Substitute for ugu
    - Spinach instead of ugu
  fr: "Le chou kale émincé a la tenue la plus proche, à poids égal, et les feuilles de courge conviennent aussi. Les épinards rendent plus d’eau : essorez-les et ajoutez-les tout à la fin."
  en: Shredded kale has the closest texture, weight for weight, and pumpkin leaves also work. Spinach gives off more water, so squeeze it and add it at the very end.

replace_cassava_leaves:
  questions:
    - Remplacer les feuilles de manioc
    - Spinach instead of cassava leaves
  fr: "Prenez le même poids de chou kale ou d’épinards, hachés très fin. Ces légumes cuisent bien plus vite : mettez moins d’eau et ajoutez-les quand le reste est presque prêt."
  en: Use the same weight of kale or spinach, very finely chopped. They cook much faster, so use less water and add them when the rest is nearly done.

replace_plantain:
  questions:
    - Remplacer le plantain
    - Banana instead of plantain
  fr: Pour bouillir, prenez de la banane verte, de l’igname ou de la pomme de terre. Pour frire, la patate douce tient bien. La banane douce ne dépanne que très ferme, car elle s’écrase et boit l’huile.
  en: For boiling, use green banana, yam or potato. For frying, sweet potato holds well. A dessert banana will do only if very firm, as it collapses and soaks up oil.

replace_yam:
  questions:
    - Remplacer l’igname
    - Potato instead of yam
    - Sweet potato instead of yam
  fr: Prenez le même poids de pomme de terre ou de plantain vert. La patate douce convient aussi, mais elle est plus sucrée et se défait plus vite. Pour piler, la farine d’igname pilée est le plus simple.
  en: Use the same weight of potato or green plantain. Sweet potato also works, but it is sweeter and breaks up sooner. For pounding, pounded yam flour is simplest.

replace_cocoyam:
  questions:
    - Remplacer le macabo
    - Substitute for cocoyam to thicken soup
  fr: En morceaux, prenez le même poids d’igname ou de pomme de terre. Pour épaissir une soupe, écrasez-les une fois cuites, ou délayez une cuillerée de farine d’igname.
  en: For chunks, use the same weight of yam or potato. To thicken a soup, mash them once cooked, or stir in a spoonful of yam flour mixed with water.

replace_turnip:
  questions:
    - Remplacer le navet
    - Can I leave out the turnip?
  fr: Vous pouvez l’omettre et mettre un peu plus des autres légumes. La carotte, le radis ou un quartier de chou cuisent à peu près dans le même temps.
  en: You can leave it out and use a little more of the other vegetables. Carrot, radish or a wedge of cabbage cooks in about the same time.

replace_olives:
  questions:
    - Remplacer les olives
    - Can I leave out the olives?
  fr: Vous pouvez les omettre et finir avec un filet de citron. Quelques câpres ou cornichons donnent la même pointe salée.
  en: You can leave them out and finish with a squeeze of lemon. A few capers or gherkins give the same briny note.

replace_raisins:
  questions:
    - Remplacer les raisins secs
    - Can I leave out the sultanas?
  fr: "Omettez-les sans rien changer d’autre : le plat sera juste moins sucré. Des dattes ou des abricots secs hachés s’emploient à poids égal."
  en: "Leave them out and change nothing else: the dish is just less sweet. Chopped dates or dried apricots work weight for weight."
