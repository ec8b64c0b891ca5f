import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    reportProgress: build.mutation<
      ReportProgressApiResponse,
      ReportProgressApiArg
    >({
      query: (queryArg) => ({
        url: `/s/${encodeURIComponent(String(queryArg.slug))}/progress`,
        method: "POST",
        body: queryArg.progressReport,
      }),
    }),
    reportReading: build.mutation<
      ReportReadingApiResponse,
      ReportReadingApiArg
    >({
      query: (queryArg) => ({
        url: `/s/${encodeURIComponent(String(queryArg.slug))}/pages`,
        method: "POST",
        body: queryArg.readingReport,
      }),
    }),
    reportClick: build.mutation<ReportClickApiResponse, ReportClickApiArg>({
      query: (queryArg) => ({
        url: `/s/${encodeURIComponent(String(queryArg.slug))}/clicks`,
        method: "POST",
        body: queryArg.clickReport,
      }),
    }),
    confirmOpen: build.mutation<ConfirmOpenApiResponse, ConfirmOpenApiArg>({
      query: (queryArg) => ({
        url: `/s/${encodeURIComponent(String(queryArg.slug))}/opens`,
        method: "POST",
        body: queryArg.openConfirmation,
      }),
    }),
    createShare: build.mutation<CreateShareApiResponse, CreateShareApiArg>({
      query: (queryArg) => ({ url: `/shares`, method: "POST", body: queryArg }),
    }),
    listShares: build.query<ListSharesApiResponse, ListSharesApiArg>({
      query: (queryArg) => ({
        url: `/shares`,
        params: {
          filter: queryArg.filter,
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getShareSummary: build.query<
      GetShareSummaryApiResponse,
      GetShareSummaryApiArg
    >({
      query: () => ({ url: `/share-summary` }),
    }),
    getShare: build.query<GetShareApiResponse, GetShareApiArg>({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    updateShare: build.mutation<UpdateShareApiResponse, UpdateShareApiArg>({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.shareChange,
      }),
    }),
    deleteShare: build.mutation<DeleteShareApiResponse, DeleteShareApiArg>({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    confirmShare: build.mutation<ConfirmShareApiResponse, ConfirmShareApiArg>({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}/sent`,
        method: "PUT",
      }),
    }),
    deleteOpenEvent: build.mutation<
      DeleteOpenEventApiResponse,
      DeleteOpenEventApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg.id))}/events/${encodeURIComponent(String(queryArg.eventId))}`,
        method: "DELETE",
      }),
    }),
    markFollowUp: build.mutation<MarkFollowUpApiResponse, MarkFollowUpApiArg>({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}/follow-up`,
        method: "PUT",
      }),
    }),
    unmarkFollowUp: build.mutation<
      UnmarkFollowUpApiResponse,
      UnmarkFollowUpApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}/follow-up`,
        method: "DELETE",
      }),
    }),
    markConversion: build.mutation<
      MarkConversionApiResponse,
      MarkConversionApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}/conversion`,
        method: "PUT",
      }),
    }),
    unmarkConversion: build.mutation<
      UnmarkConversionApiResponse,
      UnmarkConversionApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg.id))}/conversion`,
        method: "DELETE",
        params: {
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    setItemPictures: build.mutation<
      SetItemPicturesApiResponse,
      SetItemPicturesApiArg
    >({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/pictures`,
        method: "PUT",
        body: queryArg.pictureOrder,
      }),
    }),
    renameItem: build.mutation<RenameItemApiResponse, RenameItemApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/title`,
        method: "PUT",
        body: queryArg.itemTitle,
      }),
    }),
    moveItems: build.mutation<MoveItemsApiResponse, MoveItemsApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}/items`,
        method: "POST",
        body: queryArg.itemSelection,
      }),
    }),
    deleteItems: build.mutation<DeleteItemsApiResponse, DeleteItemsApiArg>({
      query: (queryArg) => ({
        url: `/library/item-deletions`,
        method: "POST",
        body: queryArg,
      }),
    }),
    getLibrary: build.query<GetLibraryApiResponse, GetLibraryApiArg>({
      query: (queryArg) => ({
        url: `/library`,
        headers: {
          "If-None-Match": queryArg,
        },
      }),
    }),
    createCategory: build.mutation<
      CreateCategoryApiResponse,
      CreateCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/categories`,
        method: "POST",
        body: queryArg,
      }),
    }),
    updateCategory: build.mutation<
      UpdateCategoryApiResponse,
      UpdateCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.categoryInput,
      }),
    }),
    deleteCategory: build.mutation<
      DeleteCategoryApiResponse,
      DeleteCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
        params: {
          moveItemsTo: queryArg.moveItemsTo,
          items: queryArg.items,
        },
      }),
    }),
    reorderCategories: build.mutation<
      ReorderCategoriesApiResponse,
      ReorderCategoriesApiArg
    >({
      query: (queryArg) => ({
        url: `/library/category-order`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    reorderItems: build.mutation<ReorderItemsApiResponse, ReorderItemsApiArg>({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}/item-order`,
        method: "PUT",
        body: queryArg.sortOrder,
      }),
    }),
    createItem: build.mutation<CreateItemApiResponse, CreateItemApiArg>({
      query: (queryArg) => ({ url: `/items`, method: "POST", body: queryArg }),
    }),
    updateItem: build.mutation<UpdateItemApiResponse, UpdateItemApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.itemUpdate,
      }),
    }),
    deleteItem: build.mutation<DeleteItemApiResponse, DeleteItemApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    deleteItemThumbnail: build.mutation<
      DeleteItemThumbnailApiResponse,
      DeleteItemThumbnailApiArg
    >({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg))}/thumbnail`,
        method: "DELETE",
      }),
    }),
    getItemPreviewUrl: build.query<
      GetItemPreviewUrlApiResponse,
      GetItemPreviewUrlApiArg
    >({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/preview-url`,
        params: {
          versionId: queryArg.versionId,
          recipientName: queryArg.recipientName,
        },
      }),
    }),
    getTodayStats: build.query<GetTodayStatsApiResponse, GetTodayStatsApiArg>({
      query: (queryArg) => ({
        url: `/stats/today`,
        params: {
          timeZone: queryArg,
        },
      }),
    }),
    getWeekStats: build.query<GetWeekStatsApiResponse, GetWeekStatsApiArg>({
      query: (queryArg) => ({
        url: `/stats/week`,
        params: {
          timeZone: queryArg.timeZone,
          weekStart: queryArg.weekStart,
        },
      }),
    }),
    getTeamStats: build.query<GetTeamStatsApiResponse, GetTeamStatsApiArg>({
      query: (queryArg) => ({
        url: `/stats/team`,
        params: {
          timeZone: queryArg.timeZone,
          weekStart: queryArg.weekStart,
          memberLimit: queryArg.memberLimit,
        },
      }),
    }),
    listMemberStats: build.query<
      ListMemberStatsApiResponse,
      ListMemberStatsApiArg
    >({
      query: (queryArg) => ({
        url: `/stats/team/members`,
        params: {
          timeZone: queryArg.timeZone,
          weekStart: queryArg.weekStart,
          sort: queryArg.sort,
          direction: queryArg.direction,
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getItemRetention: build.query<
      GetItemRetentionApiResponse,
      GetItemRetentionApiArg
    >({
      query: (queryArg) => ({
        url: `/stats/team/items/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          timeZone: queryArg.timeZone,
          weekStart: queryArg.weekStart,
        },
      }),
    }),
    getItemResults: build.query<
      GetItemResultsApiResponse,
      GetItemResultsApiArg
    >({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg))}/results`,
      }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({ url: `/me`, method: "PATCH", body: queryArg }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: "POST",
        body: queryArg,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg,
      }),
    }),
    deleteSession: build.mutation<
      DeleteSessionApiResponse,
      DeleteSessionApiArg
    >({
      query: () => ({ url: `/auth/session`, method: "DELETE" }),
    }),
    setPhoto: build.mutation<SetPhotoApiResponse, SetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/me/photo`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: () => ({ url: `/me/photo`, method: "DELETE" }),
    }),
    setContactMethod: build.mutation<
      SetContactMethodApiResponse,
      SetContactMethodApiArg
    >({
      query: (queryArg) => ({
        url: `/me/contact-method`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    deleteContactMethod: build.mutation<
      DeleteContactMethodApiResponse,
      DeleteContactMethodApiArg
    >({
      query: () => ({ url: `/me/contact-method`, method: "DELETE" }),
    }),
    setTeamLogo: build.mutation<SetTeamLogoApiResponse, SetTeamLogoApiArg>({
      query: (queryArg) => ({
        url: `/team/logo`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    deleteTeamLogo: build.mutation<
      DeleteTeamLogoApiResponse,
      DeleteTeamLogoApiArg
    >({
      query: () => ({ url: `/team/logo`, method: "DELETE" }),
    }),
    getCoachingSummary: build.query<
      GetCoachingSummaryApiResponse,
      GetCoachingSummaryApiArg
    >({
      query: (queryArg) => ({
        url: `/team/coaching`,
        params: {
          timeZone: queryArg,
        },
      }),
    }),
    listGroupMembers: build.query<
      ListGroupMembersApiResponse,
      ListGroupMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/team/coaching/members`,
        params: {
          group: queryArg.group,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getMemberDetail: build.query<
      GetMemberDetailApiResponse,
      GetMemberDetailApiArg
    >({
      query: (queryArg) => ({
        url: `/team/members/${encodeURIComponent(String(queryArg.userId))}`,
        params: {
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/team/members/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    exportLibrary: build.query<ExportLibraryApiResponse, ExportLibraryApiArg>({
      query: () => ({ url: `/library/export` }),
    }),
    exportTeamStats: build.query<
      ExportTeamStatsApiResponse,
      ExportTeamStatsApiArg
    >({
      query: (queryArg) => ({
        url: `/stats/team/export`,
        params: {
          timeZone: queryArg.timeZone,
          weekStart: queryArg.weekStart,
          table: queryArg.table,
        },
      }),
    }),
    addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
      query: (queryArg) => ({
        url: `/favorites/${encodeURIComponent(String(queryArg))}`,
        method: "PUT",
      }),
    }),
    removeFavorite: build.mutation<
      RemoveFavoriteApiResponse,
      RemoveFavoriteApiArg
    >({
      query: (queryArg) => ({
        url: `/favorites/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
      query: (queryArg) => ({
        url: `/posts`,
        params: {
          cursor: queryArg,
        },
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: (queryArg) => ({ url: `/posts`, method: "POST", body: queryArg }),
    }),
    updatePost: build.mutation<UpdatePostApiResponse, UpdatePostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.postUpdate,
      }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    markPostSeen: build.mutation<MarkPostSeenApiResponse, MarkPostSeenApiArg>({
      query: (queryArg) => ({
        url: `/posts/${encodeURIComponent(String(queryArg))}/view`,
        method: "PUT",
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    previewImport: build.mutation<
      PreviewImportApiResponse,
      PreviewImportApiArg
    >({
      query: (queryArg) => ({
        url: `/library/imports/preview`,
        method: "POST",
        body: queryArg.body,
        params: {
          layout: queryArg.layout,
          columns: queryArg.columns,
          hasHeader: queryArg.hasHeader,
          categoryName: queryArg.categoryName,
        },
      }),
    }),
    importFile: build.mutation<ImportFileApiResponse, ImportFileApiArg>({
      query: (queryArg) => ({
        url: `/library/imports`,
        method: "POST",
        body: queryArg.body,
        params: {
          layout: queryArg.layout,
          columns: queryArg.columns,
          hasHeader: queryArg.hasHeader,
          categoryName: queryArg.categoryName,
        },
      }),
    }),
    addStarterLibrary: build.mutation<
      AddStarterLibraryApiResponse,
      AddStarterLibraryApiArg
    >({
      query: (queryArg) => ({
        url: `/library/starter`,
        method: "POST",
        params: {
          language: queryArg,
        },
      }),
    }),
    createMediaUrl: build.query<
      CreateMediaUrlApiResponse,
      CreateMediaUrlApiArg
    >({
      query: (queryArg) => ({
        url: `/media-urls`,
        method: "POST",
        body: queryArg,
      }),
    }),
    createMemberField: build.mutation<
      CreateMemberFieldApiResponse,
      CreateMemberFieldApiArg
    >({
      query: (queryArg) => ({
        url: `/team/member-fields`,
        method: "POST",
        body: queryArg,
      }),
    }),
    renameMemberField: build.mutation<
      RenameMemberFieldApiResponse,
      RenameMemberFieldApiArg
    >({
      query: (queryArg) => ({
        url: `/team/member-fields/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.memberFieldUpdate,
      }),
    }),
    deleteMemberField: build.mutation<
      DeleteMemberFieldApiResponse,
      DeleteMemberFieldApiArg
    >({
      query: (queryArg) => ({
        url: `/team/member-fields/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    setMemberFieldValue: build.mutation<
      SetMemberFieldValueApiResponse,
      SetMemberFieldValueApiArg
    >({
      query: (queryArg) => ({
        url: `/me/member-fields/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.memberFieldValue,
      }),
    }),
    saveDeviceToken: build.mutation<
      SaveDeviceTokenApiResponse,
      SaveDeviceTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/device-token`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    listPushMessages: build.query<
      ListPushMessagesApiResponse,
      ListPushMessagesApiArg
    >({
      query: () => ({ url: `/push-messages` }),
    }),
    getPlaybook: build.query<GetPlaybookApiResponse, GetPlaybookApiArg>({
      query: () => ({ url: `/playbook` }),
    }),
    setPlaybookItems: build.mutation<
      SetPlaybookItemsApiResponse,
      SetPlaybookItemsApiArg
    >({
      query: (queryArg) => ({
        url: `/playbook`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    savePlaybookProgress: build.mutation<
      SavePlaybookProgressApiResponse,
      SavePlaybookProgressApiArg
    >({
      query: (queryArg) => ({
        url: `/playbook/progress`,
        method: "PATCH",
        body: queryArg,
      }),
    }),
    setTeamOnly: build.mutation<SetTeamOnlyApiResponse, SetTeamOnlyApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/team-only`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
      query: (queryArg) => ({
        url: `/contacts`,
        params: {
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createContact: build.mutation<
      CreateContactApiResponse,
      CreateContactApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts`,
        method: "POST",
        body: queryArg,
      }),
    }),
    exportContacts: build.query<
      ExportContactsApiResponse,
      ExportContactsApiArg
    >({
      query: () => ({ url: `/contacts/export` }),
    }),
    getContact: build.query<GetContactApiResponse, GetContactApiArg>({
      query: (queryArg) => ({
        url: `/contacts/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    updateContact: build.mutation<
      UpdateContactApiResponse,
      UpdateContactApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.contactChange,
      }),
    }),
    deleteContact: build.mutation<
      DeleteContactApiResponse,
      DeleteContactApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    getContactTimeline: build.query<
      GetContactTimelineApiResponse,
      GetContactTimelineApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${encodeURIComponent(String(queryArg.id))}/timeline`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    setReminder: build.mutation<SetReminderApiResponse, SetReminderApiArg>({
      query: (queryArg) => ({
        url: `/contacts/${encodeURIComponent(String(queryArg.id))}/reminder`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    mergeContacts: build.mutation<
      MergeContactsApiResponse,
      MergeContactsApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${encodeURIComponent(String(queryArg.id))}/merge`,
        method: "POST",
        body: queryArg.contactMerge,
      }),
    }),
    listReminders: build.query<ListRemindersApiResponse, ListRemindersApiArg>({
      query: () => ({ url: `/reminders` }),
    }),
    setDefaultFollowUpScript: build.mutation<
      SetDefaultFollowUpScriptApiResponse,
      SetDefaultFollowUpScriptApiArg
    >({
      query: (queryArg) => ({
        url: `/team/follow-up-script`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: "POST",
        body: queryArg,
      }),
    }),
    verifyPurchase: build.mutation<
      VerifyPurchaseApiResponse,
      VerifyPurchaseApiArg
    >({
      query: (queryArg) => ({
        url: `/subscription/verify`,
        method: "POST",
        body: queryArg,
      }),
    }),
    receiveStoreNotification: build.mutation<
      ReceiveStoreNotificationApiResponse,
      ReceiveStoreNotificationApiArg
    >({
      query: (queryArg) => ({
        url: `/subscription/notifications`,
        method: "POST",
        body: queryArg,
      }),
    }),
    getSuggestions: build.query<
      GetSuggestionsApiResponse,
      GetSuggestionsApiArg
    >({
      query: (queryArg) => ({
        url: `/suggestions`,
        params: {
          timeZone: queryArg,
        },
      }),
    }),
    dismissFollowUp: build.mutation<
      DismissFollowUpApiResponse,
      DismissFollowUpApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}/dismissal`,
        method: "PUT",
      }),
    }),
    undoDismissal: build.mutation<
      UndoDismissalApiResponse,
      UndoDismissalApiArg
    >({
      query: (queryArg) => ({
        url: `/shares/${encodeURIComponent(String(queryArg))}/dismissal`,
        method: "DELETE",
      }),
    }),
    getLastShare: build.query<GetLastShareApiResponse, GetLastShareApiArg>({
      query: (queryArg) => ({
        url: `/items/${encodeURIComponent(String(queryArg.id))}/last-share`,
        params: {
          contactId: queryArg.contactId,
          recipientName: queryArg.recipientName,
        },
      }),
    }),
    getTeamPage: build.query<GetTeamPageApiResponse, GetTeamPageApiArg>({
      query: () => ({ url: `/team/page` }),
    }),
    updateTeamPage: build.mutation<
      UpdateTeamPageApiResponse,
      UpdateTeamPageApiArg
    >({
      query: (queryArg) => ({
        url: `/team/page`,
        method: "PATCH",
        body: queryArg,
      }),
    }),
    createTeamButton: build.mutation<
      CreateTeamButtonApiResponse,
      CreateTeamButtonApiArg
    >({
      query: (queryArg) => ({
        url: `/team/buttons`,
        method: "POST",
        body: queryArg,
      }),
    }),
    updateTeamButton: build.mutation<
      UpdateTeamButtonApiResponse,
      UpdateTeamButtonApiArg
    >({
      query: (queryArg) => ({
        url: `/team/buttons/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.pageButtonInput,
      }),
    }),
    deleteTeamButton: build.mutation<
      DeleteTeamButtonApiResponse,
      DeleteTeamButtonApiArg
    >({
      query: (queryArg) => ({
        url: `/team/buttons/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
      query: (queryArg) => ({ url: `/teams`, method: "POST", body: queryArg }),
    }),
    updateTeam: build.mutation<UpdateTeamApiResponse, UpdateTeamApiArg>({
      query: (queryArg) => ({ url: `/team`, method: "PATCH", body: queryArg }),
    }),
    deleteTeam: build.mutation<DeleteTeamApiResponse, DeleteTeamApiArg>({
      query: () => ({ url: `/team`, method: "DELETE" }),
    }),
    regenerateInvite: build.mutation<
      RegenerateInviteApiResponse,
      RegenerateInviteApiArg
    >({
      query: () => ({ url: `/team/join-code`, method: "POST" }),
    }),
    lookUpInvite: build.query<LookUpInviteApiResponse, LookUpInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/lookup`,
        method: "POST",
        body: queryArg,
      }),
    }),
    joinTeam: build.mutation<JoinTeamApiResponse, JoinTeamApiArg>({
      query: (queryArg) => ({
        url: `/memberships`,
        method: "POST",
        body: queryArg,
      }),
    }),
    updateMembership: build.mutation<
      UpdateMembershipApiResponse,
      UpdateMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/membership`,
        method: "PATCH",
        body: queryArg,
      }),
    }),
    leaveTeam: build.mutation<LeaveTeamApiResponse, LeaveTeamApiArg>({
      query: () => ({ url: `/membership`, method: "DELETE" }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/team/members`,
        params: {
          role: queryArg.role,
          status: queryArg.status,
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    allowRejoin: build.mutation<AllowRejoinApiResponse, AllowRejoinApiArg>({
      query: (queryArg) => ({
        url: `/team/removals/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    setMemberRole: build.mutation<
      SetMemberRoleApiResponse,
      SetMemberRoleApiArg
    >({
      query: (queryArg) => ({
        url: `/team/members/${encodeURIComponent(String(queryArg.userId))}/role`,
        method: "PUT",
        body: queryArg.body,
      }),
    }),
    transferTeam: build.mutation<TransferTeamApiResponse, TransferTeamApiArg>({
      query: (queryArg) => ({
        url: `/team/leader`,
        method: "PUT",
        body: queryArg,
      }),
    }),
    receiveEvents: build.query<ReceiveEventsApiResponse, ReceiveEventsApiArg>({
      query: () => ({ url: `/socket.io/` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ReportProgressApiResponse = unknown;
export type ReportProgressApiArg = {
  slug: string;
  progressReport: ProgressReport;
};
export type ReportReadingApiResponse = unknown;
export type ReportReadingApiArg = {
  slug: string;
  readingReport: ReadingReport;
};
export type ReportClickApiResponse = unknown;
export type ReportClickApiArg = {
  slug: string;
  clickReport: ClickReport;
};
export type ConfirmOpenApiResponse = unknown;
export type ConfirmOpenApiArg = {
  slug: string;
  openConfirmation: OpenConfirmation;
};
export type CreateShareApiResponse = /** status 201 Success */ Share;
export type CreateShareApiArg = NewShare;
export type ListSharesApiResponse = /** status 200 Success */ SharePage;
export type ListSharesApiArg = {
  filter?: "all" | "opened" | "needs_follow_up";
  /** Part of the recipient's name; case and accents are ignored */
  search?: string;
  cursor?: string;
};
export type GetShareSummaryApiResponse = /** status 200 Success */ ShareSummary;
export type GetShareSummaryApiArg = void;
export type GetShareApiResponse = /** status 200 Success */ ShareDetail;
export type GetShareApiArg = string;
export type UpdateShareApiResponse = /** status 200 Success */ ShareDetail;
export type UpdateShareApiArg = {
  id: string;
  shareChange: ShareChange;
};
export type DeleteShareApiResponse = unknown;
export type DeleteShareApiArg = string;
export type ConfirmShareApiResponse = /** status 200 Success */ ShareDetail;
export type ConfirmShareApiArg = string;
export type DeleteOpenEventApiResponse = /** status 200 Success */ ShareDetail;
export type DeleteOpenEventApiArg = {
  id: string;
  eventId: string;
};
export type MarkFollowUpApiResponse = /** status 200 Success */ ShareDetail;
export type MarkFollowUpApiArg = string;
export type UnmarkFollowUpApiResponse = /** status 200 Success */ ShareDetail;
export type UnmarkFollowUpApiArg = string;
export type MarkConversionApiResponse = /** status 200 Success */ ShareDetail;
export type MarkConversionApiArg = string;
export type UnmarkConversionApiResponse = /** status 200 Success */ ShareDetail;
export type UnmarkConversionApiArg = {
  id: string;
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
};
export type SetItemPicturesApiResponse = /** status 200 Success */ Item;
export type SetItemPicturesApiArg = {
  id: string;
  pictureOrder: PictureOrder;
};
export type RenameItemApiResponse = /** status 200 Success */ Item;
export type RenameItemApiArg = {
  id: string;
  itemTitle: ItemTitle;
};
export type MoveItemsApiResponse = unknown;
export type MoveItemsApiArg = {
  id: string;
  itemSelection: ItemSelection;
};
export type DeleteItemsApiResponse = unknown;
export type DeleteItemsApiArg = ItemSelection;
export type GetLibraryApiResponse = /** status 200 Success */ Library;
export type GetLibraryApiArg = string | undefined;
export type CreateCategoryApiResponse = /** status 201 Success */ Category;
export type CreateCategoryApiArg = NewCategory;
export type UpdateCategoryApiResponse = /** status 200 Success */ Category;
export type UpdateCategoryApiArg = {
  id: string;
  categoryInput: CategoryInput;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  id: string;
  moveItemsTo?: string;
  /** Applies without `moveItemsTo` */
  items?: "delete";
};
export type ReorderCategoriesApiResponse = unknown;
export type ReorderCategoriesApiArg = SortOrder;
export type ReorderItemsApiResponse = unknown;
export type ReorderItemsApiArg = {
  id: string;
  sortOrder: SortOrder;
};
export type CreateItemApiResponse = /** status 201 Success */ Item;
export type CreateItemApiArg = NewItem;
export type UpdateItemApiResponse = /** status 200 Success */ Item;
export type UpdateItemApiArg = {
  id: string;
  itemUpdate: ItemUpdate;
};
export type DeleteItemApiResponse = unknown;
export type DeleteItemApiArg = string;
export type DeleteItemThumbnailApiResponse = /** status 200 Success */ Item;
export type DeleteItemThumbnailApiArg = string;
export type GetItemPreviewUrlApiResponse = /** status 200 Success */ PreviewUrl;
export type GetItemPreviewUrlApiArg = {
  id: string;
  /** Defaults to the item's first version */
  versionId?: string;
  recipientName?: string;
};
export type GetTodayStatsApiResponse = /** status 200 Success */ TodayStats;
export type GetTodayStatsApiArg =
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */ string;
export type GetWeekStatsApiResponse = /** status 200 Success */ WeekStats;
export type GetWeekStatsApiArg = {
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
  /** A Monday in the years 2000 to 2999. Defaults to the current week's */
  weekStart?: string;
};
export type GetTeamStatsApiResponse = /** status 200 Success */ TeamStats;
export type GetTeamStatsApiArg = {
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
  /** A Monday in the years 2000 to 2999. Defaults to the current week's */
  weekStart?: string;
  /** How many members to return. Defaults to the maximum */
  memberLimit?: number;
};
export type ListMemberStatsApiResponse =
  /** status 200 Success */ MemberStatsPage;
export type ListMemberStatsApiArg = {
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
  /** A Monday in the years 2000 to 2999. Defaults to the current week's */
  weekStart?: string;
  sort?: "displayName" | "shareCount" | "followUpCount" | "conversionCount";
  direction?: "ascending" | "descending";
  search?: string;
  cursor?: string;
};
export type GetItemRetentionApiResponse =
  /** status 200 Success */ ItemRetention;
export type GetItemRetentionApiArg = {
  id: string;
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
  /** A Monday in the years 2000 to 2999. Defaults to the current week's */
  weekStart?: string;
};
export type GetItemResultsApiResponse = /** status 200 Success */ ItemResults;
export type GetItemResultsApiArg = string;
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = AccountUpdate;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = CodeRequest;
export type VerifyCodeApiResponse = /** status 200 Success */ Session;
export type VerifyCodeApiArg = CodeVerification;
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type SetPhotoApiResponse = unknown;
export type SetPhotoApiArg = Blob;
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = void;
export type SetContactMethodApiResponse = unknown;
export type SetContactMethodApiArg = ContactMethod;
export type DeleteContactMethodApiResponse = unknown;
export type DeleteContactMethodApiArg = void;
export type SetTeamLogoApiResponse = /** status 200 Success */ TeamPage;
export type SetTeamLogoApiArg = Blob;
export type DeleteTeamLogoApiResponse = /** status 200 Success */ TeamPage;
export type DeleteTeamLogoApiArg = void;
export type GetCoachingSummaryApiResponse =
  /** status 200 Success */ CoachingSummary;
export type GetCoachingSummaryApiArg =
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */ string;
export type ListGroupMembersApiResponse = /** status 200 Success */ GroupPage;
export type ListGroupMembersApiArg = {
  group: CoachingGroup;
  cursor?: string;
};
export type GetMemberDetailApiResponse = /** status 200 Success */ MemberDetail;
export type GetMemberDetailApiArg = {
  userId: string;
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = string;
export type ExportLibraryApiResponse = /** status 200 Success */ CsvFile;
export type ExportLibraryApiArg = void;
export type ExportTeamStatsApiResponse = /** status 200 Success */ CsvFile;
export type ExportTeamStatsApiArg = {
  /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */
  timeZone: string;
  /** A Monday in the years 2000 to 2999. Defaults to the current week's */
  weekStart?: string;
  table: "members" | "items";
};
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = string;
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = string;
export type ListPostsApiResponse = /** status 200 Success */ PostPage;
export type ListPostsApiArg = string | undefined;
export type CreatePostApiResponse = /** status 201 Success */ Post;
export type CreatePostApiArg = NewPost;
export type UpdatePostApiResponse = /** status 200 Success */ Post;
export type UpdatePostApiArg = {
  id: string;
  postUpdate: PostUpdate;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = string;
export type MarkPostSeenApiResponse = unknown;
export type MarkPostSeenApiArg = string;
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type PreviewImportApiResponse = /** status 200 Success */ ImportPreview;
export type PreviewImportApiArg = {
  /** Notes are scripts that blank lines separate */
  layout?: ImportLayout;
  /** Each column's role, separated by commas, as in `title,ignore,message` */
  columns?: string;
  hasHeader?: "true" | "false";
  /** For the rows without a category. An existing or a new one */
  categoryName?: string;
  body: Blob;
};
export type ImportFileApiResponse = /** status 200 Success */ ImportResult;
export type ImportFileApiArg = {
  /** Notes are scripts that blank lines separate */
  layout?: ImportLayout;
  /** Each column's role, separated by commas, as in `title,ignore,message` */
  columns?: string;
  hasHeader?: "true" | "false";
  /** For the rows without a category. An existing or a new one */
  categoryName?: string;
  body: Blob;
};
export type AddStarterLibraryApiResponse =
  /** status 200 Success */ ImportResult;
export type AddStarterLibraryApiArg =
  /** Defaults to the team's, or else English */ ("en" | "es") | undefined;
export type CreateMediaUrlApiResponse = /** status 200 Success */ MediaUrl;
export type CreateMediaUrlApiArg = MediaUrlRequest;
export type CreateMemberFieldApiResponse =
  /** status 201 Success */ MemberField;
export type CreateMemberFieldApiArg = NewMemberField;
export type RenameMemberFieldApiResponse =
  /** status 200 Success */ MemberField;
export type RenameMemberFieldApiArg = {
  id: string;
  memberFieldUpdate: MemberFieldUpdate;
};
export type DeleteMemberFieldApiResponse = unknown;
export type DeleteMemberFieldApiArg = string;
export type SetMemberFieldValueApiResponse =
  /** status 200 Success */ MemberField;
export type SetMemberFieldValueApiArg = {
  id: string;
  memberFieldValue: MemberFieldValue;
};
export type SaveDeviceTokenApiResponse = unknown;
export type SaveDeviceTokenApiArg = DeviceToken;
export type ListPushMessagesApiResponse =
  /** status 200 Success */ PushMessageList;
export type ListPushMessagesApiArg = void;
export type GetPlaybookApiResponse = /** status 200 Success */ Playbook;
export type GetPlaybookApiArg = void;
export type SetPlaybookItemsApiResponse = unknown;
export type SetPlaybookItemsApiArg = {
  itemIds: string[];
};
export type SavePlaybookProgressApiResponse = unknown;
export type SavePlaybookProgressApiArg = PlaybookProgressUpdate;
export type SetTeamOnlyApiResponse = /** status 200 Success */ Item;
export type SetTeamOnlyApiArg = {
  id: string;
  body: {
    isTeamOnly: boolean;
  };
};
export type ListContactsApiResponse = /** status 200 Success */ ContactPage;
export type ListContactsApiArg = {
  /** The start of a name or label, or of its last word; case and accents are ignored */
  search?: string;
  cursor?: string;
};
export type CreateContactApiResponse = /** status 201 Success */ Contact;
export type CreateContactApiArg = NewContact;
export type ExportContactsApiResponse = /** status 200 Success */ CsvFile;
export type ExportContactsApiArg = void;
export type GetContactApiResponse = /** status 200 Success */ ContactDetail;
export type GetContactApiArg = string;
export type UpdateContactApiResponse = /** status 200 Success */ ContactDetail;
export type UpdateContactApiArg = {
  id: string;
  contactChange: ContactChange;
};
export type DeleteContactApiResponse = unknown;
export type DeleteContactApiArg = string;
export type GetContactTimelineApiResponse =
  /** status 200 Success */ TimelinePage;
export type GetContactTimelineApiArg = {
  id: string;
  cursor?: string;
};
export type SetReminderApiResponse = unknown;
export type SetReminderApiArg = {
  id: string;
  body: {
    /** A day in the phone's time zone */
    reminderDate: string | null;
  };
};
export type MergeContactsApiResponse = /** status 200 Success */ ContactDetail;
export type MergeContactsApiArg = {
  id: string;
  contactMerge: ContactMerge;
};
export type ListRemindersApiResponse = /** status 200 Success */ {
  reminders: Reminder[];
};
export type ListRemindersApiArg = void;
export type SetDefaultFollowUpScriptApiResponse = unknown;
export type SetDefaultFollowUpScriptApiArg = {
  itemId: string | null;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = Report;
export type VerifyPurchaseApiResponse = /** status 200 Success */ Subscription;
export type VerifyPurchaseApiArg = Purchase;
export type ReceiveStoreNotificationApiResponse = unknown;
export type ReceiveStoreNotificationApiArg = StoreNotification;
export type GetSuggestionsApiResponse = /** status 200 Success */ Suggestions;
export type GetSuggestionsApiArg =
  | /** An IANA time zone name or alias, such as Asia/Calcutta, or an offset such as GMT+05:30 */ string
  | undefined;
export type DismissFollowUpApiResponse = unknown;
export type DismissFollowUpApiArg = string;
export type UndoDismissalApiResponse = unknown;
export type UndoDismissalApiArg = string;
export type GetLastShareApiResponse =
  /** status 200 Success */ LastShare | null;
export type GetLastShareApiArg = {
  id: string;
  contactId?: string;
  recipientName?: string;
};
export type GetTeamPageApiResponse = /** status 200 Success */ TeamPage;
export type GetTeamPageApiArg = void;
export type UpdateTeamPageApiResponse = /** status 200 Success */ TeamPage;
export type UpdateTeamPageApiArg = TeamPageUpdate;
export type CreateTeamButtonApiResponse = /** status 201 Success */ PageButton;
export type CreateTeamButtonApiArg = PageButtonInput;
export type UpdateTeamButtonApiResponse = /** status 200 Success */ PageButton;
export type UpdateTeamButtonApiArg = {
  id: string;
  pageButtonInput: PageButtonInput;
};
export type DeleteTeamButtonApiResponse = unknown;
export type DeleteTeamButtonApiArg = string;
export type CreateTeamApiResponse = /** status 201 Success */ Team;
export type CreateTeamApiArg = NewTeam;
export type UpdateTeamApiResponse = /** status 200 Success */ Team;
export type UpdateTeamApiArg = TeamUpdate;
export type DeleteTeamApiResponse = unknown;
export type DeleteTeamApiArg = void;
export type RegenerateInviteApiResponse = /** status 200 Success */ Team;
export type RegenerateInviteApiArg = void;
export type LookUpInviteApiResponse = /** status 200 Success */ InvitePreview;
export type LookUpInviteApiArg = Invite;
export type JoinTeamApiResponse = /** status 201 Success */ Membership;
export type JoinTeamApiArg = Invite;
export type UpdateMembershipApiResponse = unknown;
export type UpdateMembershipApiArg = {
  arePostsMuted: boolean;
};
export type LeaveTeamApiResponse = unknown;
export type LeaveTeamApiArg = void;
export type ListMembersApiResponse = /** status 200 Success */ MemberPage;
export type ListMembersApiArg = {
  role?: "leader" | "member";
  status?: "active" | "removed";
  search?: string;
  cursor?: string;
};
export type AllowRejoinApiResponse = unknown;
export type AllowRejoinApiArg = string;
export type SetMemberRoleApiResponse = unknown;
export type SetMemberRoleApiArg = {
  userId: string;
  body: {
    role: "leader" | "member";
  };
};
export type TransferTeamApiResponse = unknown;
export type TransferTeamApiArg = {
  userId: string;
};
export type ReceiveEventsApiResponse =
  /** status 200 The payload of each event, by event name */ {
    "feed:deleted": PostDeletion;
    "feed:post": Post;
    "feed:updated": Post;
    "item:updated": LibraryChange;
    "push:message": PushMessage;
    "push:post": PostMessage;
    "share:clicked": ShareClick;
    "share:opened": ShareProgress;
    "team:updated": TeamChange;
    "upload:progress": ConversionProgress;
  };
export type ReceiveEventsApiArg = void;
export type Problem = {
  status: number;
  /** Stable identifier for programs */
  code: string;
  /** Text to show to the user */
  title: string;
  /** Technical cause */
  detail: string;
  fieldErrors?: {
    field: string;
    message: string;
  }[];
  retryAfterSec?: number;
  /** With `already_on_a_team`: whether the invite is to the caller's own team */
  isSameTeam?: boolean;
};
export type ProgressReport = {
  /** The distinct seconds played in this page load */
  watchedSec: number;
  /** Of the file that was played */
  durationSec?: number;
  openId?: string;
};
export type ReadingReport = {
  /** The pages read in this page load */
  pageNumbers: number[];
  /** Of the file that was read */
  pageCount: number;
  openId: string;
};
export type ClickReport = {
  kind: "interest" | "message" | "button";
  /** Required for the kind `button` */
  buttonId?: string | null;
  openId?: string | null;
};
export type OpenConfirmation = {
  openId: string;
};
export type ItemType = "script" | "video" | "guide" | "pdf" | "link" | "image";
export type ShareChannel = "app" | "keyboard";
export type Share = {
  id: string;
  status: "sent" | "opened" | "watched";
  needsFollowUp: boolean;
  openCount: number;
  maxWatchPct: number;
  /** The distinct pages of a PDF that were read */
  viewedPageCount: number;
  /** Of the PDF that was read. Until then, a share has its item's, and an event null */
  pageCount: number | null;
  firstOpenedAt: string | null;
  lastOpenedAt: string | null;
  /** Null once the item is deleted */
  itemId: string | null;
  versionId: string | null;
  item: {
    title: string;
    type: ItemType;
    durationSec: number | null;
  } | null;
  slug: string;
  url: string;
  /** The message to send: the personalized body and the link */
  text: string;
  /** Null for a share without a name */
  contactId: string | null;
  recipientName: string | null;
  channel: ShareChannel;
  isSent: boolean;
  createdAt: string;
  followedUpAt: string | null;
  convertedAt: string | null;
};
export type NewShare = {
  /** Chosen by the client, so that a retry returns the same share */
  id: string;
  itemId: string;
  /** Defaults to the item's first version */
  versionId?: string | null;
  /** With `recipientName`, an ID that is not in use becomes that of a new contact */
  contactId?: string | null;
  /** Defaults to the contact's name. Without `contactId`, it creates a contact */
  recipientName?: string | null;
  channel: ShareChannel;
  /** False only reserves the link: nothing counts until `PUT /shares/{id}/sent` */
  isSent?: boolean;
  /** The caller's share to mark as followed up */
  followUpShareId?: string | null;
  /** Follows up `contactId` without naming a share */
  isFollowUp?: boolean;
};
export type SharePage = {
  shares: Share[];
  nextCursor: string | null;
};
export type ShareSummary = {
  /** The most recently opened shares, latest first */
  recentOpens: Share[];
  /** Counting stops at 100 */
  needsFollowUpCount: number;
};
export type OpenEvent = {
  id: string;
  openedAt: string;
  userAgentClass: "bot" | "human";
  watchPct: number | null;
  viewedPageCount: number | null;
};
export type Click = {
  kind: "interest" | "message" | "button";
  label: string;
  clickedAt: string;
};
export type ShareDetail = {
  id: string;
  status: "sent" | "opened" | "watched";
  needsFollowUp: boolean;
  openCount: number;
  maxWatchPct: number;
  /** The distinct pages of a PDF that were read */
  viewedPageCount: number;
  /** Of the PDF that was read. Until then, a share has its item's, and an event null */
  pageCount: number | null;
  firstOpenedAt: string | null;
  lastOpenedAt: string | null;
  /** Null once the item is deleted */
  itemId: string | null;
  versionId: string | null;
  item: {
    title: string;
    type: ItemType;
    durationSec: number | null;
  } | null;
  slug: string;
  url: string;
  /** The message to send: the personalized body and the link */
  text: string;
  /** Null for a share without a name */
  contactId: string | null;
  recipientName: string | null;
  channel: ShareChannel;
  isSent: boolean;
  createdAt: string;
  followedUpAt: string | null;
  convertedAt: string | null;
  /** The latest 50 human opens, newest first */
  events: OpenEvent[];
  /** The first tap on each button, newest first */
  clicks: Click[];
};
export type ShareChange = {
  /** Moves the share to this contact */
  contactId?: string;
  /** Moves it to a new contact, or to none */
  recipientName?: string | null;
};
export type Picture = {
  id: string;
  width: number;
  height: number;
  /** The largest file. Stable; `POST /media-urls` signs it */
  path: string;
  thumbnailPath: string;
};
export type ItemUpload = {
  /** The last segment of the tus URL */
  id: string;
  status: "uploading" | "processing" | "failed";
  errorMessage: string | null;
};
export type PageButton = {
  id: string;
  label: string;
  labels: {
    en?: string;
    es?: string;
    pt?: string;
    fr?: string;
    de?: string;
  };
  url: string;
};
export type Version = {
  id: string;
  label: string;
  body: string;
  /** Absent for the team's language */
  language?: "en" | "es" | "pt" | "fr" | "de";
};
export type Item = {
  id: string;
  categoryId: string;
  type: ItemType;
  status: "draft" | "published";
  title: string;
  recipientTitle: string | null;
  url: string | null;
  guideBody: string | null;
  durationSec: number | null;
  /** Of a PDF, once its pages are prepared */
  pageCount?: number | null;
  /** Stable; `POST /media-urls` signs it */
  mediaPath: string | null;
  /** The leader's picture, or else the file's poster */
  thumbnailPath: string | null;
  hasCustomThumbnail: boolean;
  /** Those of an image, in order */
  pictures: Picture[];
  /** The pending video or PDF upload */
  upload: ItemUpload | null;
  followUpItemId: string | null;
  /** Absent if its page shows the team's */
  buttons?: PageButton[];
  /** It cannot be shared, and is absent from the keyboards */
  isTeamOnly: boolean;
  revision: number;
  sortIndex: number;
  updatedAt: string;
  versions: Version[];
};
export type PictureOrder = {
  /** The item's own pictures, and the caller's finished uploads of type `picture` */
  pictureIds: string[];
};
export type ItemTitle = {
  title: string;
};
export type ItemSelection = {
  itemIds: string[];
};
export type CategoryIcon =
  | "sparkles"
  | "question"
  | "tag"
  | "clock"
  | "rocket"
  | "message"
  | "heart"
  | "star"
  | "gift"
  | "people"
  | "calendar"
  | "book";
export type Category = {
  id: string;
  name: string;
  icon: CategoryIcon;
  sortIndex: number;
};
export type Library = {
  etag: string;
  categories: Category[];
  items: Item[];
};
export type NewCategory = {
  name: string;
  icon?: CategoryIcon;
  /** Makes a retry save over the same category */
  id?: string;
};
export type CategoryInput = {
  name: string;
  icon?: CategoryIcon;
};
export type SortOrder = {
  ids: string[];
};
export type PageButtonInput = {
  /** Chosen by the client, so that a retry adds no second button */
  id?: string;
  label: string;
  /** By language. A page whose language has none shows `label` */
  labels?: {
    en?: string;
    es?: string;
    pt?: string;
    fr?: string;
    de?: string;
  };
  /** May hold placeholders */
  url: string;
};
export type Language = "en" | "es" | "pt" | "fr" | "de";
export type VersionInput = {
  /** Keeps an existing version and its results */
  id?: string;
  label: string;
  body: string;
  /** Null for the team's. Absent keeps an existing version's */
  language?: Language | null;
};
export type NewItem = {
  categoryId: string;
  type: ItemType;
  title: string;
  recipientTitle?: string | null;
  url?: string | null;
  guideBody?: string | null;
  followUpItemId?: string | null;
  /** Null for the team's. Absent keeps the item's */
  buttons?: PageButtonInput[] | null;
  versions?: VersionInput[];
  /** Makes a retry return the same item */
  id?: string;
};
export type ItemUpdate = {
  categoryId: string;
  type: ItemType;
  title: string;
  recipientTitle?: string | null;
  url?: string | null;
  guideBody?: string | null;
  followUpItemId?: string | null;
  /** Null for the team's. Absent keeps the item's */
  buttons?: PageButtonInput[] | null;
  versions?: VersionInput[];
  /** The revision that the editor opened */
  revision: number;
};
export type PreviewUrl = {
  url: string;
};
export type TodayStats = {
  date: string;
  shareCount: number;
  followUpCount: number;
  conversionCount: number;
  dailyShareGoal: number;
  dailyFollowUpGoal: number;
  /** Consecutive days on which both goals were met. Today counts once it is met */
  streakDays: number;
};
export type ActivityCounts = {
  shareCount: number;
  followUpCount: number;
  conversionCount: number;
};
export type DayCounts = {
  date: string;
  shareCount: number;
  followUpCount: number;
  conversionCount: number;
};
export type WeekStats = {
  today: string;
  weekStart: string;
  /** Null if there is no earlier activity */
  previousWeekStart: string | null;
  totals: ActivityCounts;
  previousTotals: ActivityCounts;
  /** Monday to Sunday */
  days: DayCounts[];
  dailyShareGoal: number;
  dailyFollowUpGoal: number;
};
export type MemberStats = {
  userId: string;
  /** "Former member" for a deleted account */
  displayName: string;
  photoPath: string | null;
  /** False for someone who is no longer on the team */
  isActive: boolean;
  shareCount: number;
  followUpCount: number;
  conversionCount: number;
  /** How many of the week's shares were opened */
  openedCount: number;
  /** Null without shares */
  openRatePct: number | null;
  /** How many of the week's shares had a button tapped */
  clickedCount: number;
  /** Null without shares */
  clickRatePct: number | null;
};
export type ItemStats = {
  /** Null for the row that sums all deleted items */
  itemId: string | null;
  title: string;
  type: ItemType & (string | null);
  shareCount: number;
  openedCount: number;
  openRatePct: number;
  /** How many shares had a button tapped */
  clickedCount: number;
  clickRatePct: number;
  /** How many shares had any of the video played */
  watchedCount: number;
  /** Null unless the item is a video */
  watchRatePct: number | null;
  /** The mean over the watched shares */
  averageWatchPct: number | null;
  /** How many shares had a page of the PDF read */
  readCount: number;
  /** Null unless the item is a PDF */
  readRatePct: number | null;
  /** The mean over the read shares */
  averageViewedPageCount: number | null;
  pageCount: number | null;
};
export type TeamStats = {
  today: string;
  weekStart: string;
  /** Null if there is no earlier activity */
  previousWeekStart: string | null;
  totals: ActivityCounts;
  previousTotals: ActivityCounts;
  /** Monday to Sunday */
  days: DayCounts[];
  /** The zone whose days the figures cover */
  timeZone: string;
  /** Now, whatever the week */
  activeMemberCount: number;
  /** The first rows of GET /stats/team/members. Most shares first */
  members: MemberStats[];
  /** Items shared in the week. Most shares first */
  items: ItemStats[];
};
export type MemberStatsPage = {
  members: MemberStats[];
  nextCursor: string | null;
};
export type ItemRetention = {
  /** How many shares had any of the video played, or a page read */
  viewerCount: number;
  /** For a video, how many watched at least 10%, 20% and so on. For a PDF, how many saw each page */
  viewerCounts: number[];
};
export type VersionResult = {
  versionId: string;
  label: string;
  shareCount: number;
  /** Shares that were opened at least once */
  openedCount: number;
  /** Shares on whose page a button was tapped */
  clickedCount: number;
  conversionCount: number;
  isBest: boolean;
};
export type ItemResults = {
  versions: VersionResult[];
};
export type ChatApp = "whatsapp" | "sms" | "instagram" | "messenger" | "email";
export type ContactMethod = {
  app: ChatApp;
  handle: string;
};
export type Profile = {
  id: string;
  email: string;
  displayName: string | null;
  /** Needs no signed URL */
  photoPath: string | null;
  contactMethod: ContactMethod | null;
};
export type Team = {
  id: string;
  name: string;
  leaderId: string;
  dailyShareGoal: number;
  dailyFollowUpGoal: number;
  language: Language;
  /** The default follow-up script, which may have been deleted */
  followUpItemId?: string | null;
  /** Null without the permission manageMembers */
  joinCode: string | null;
  /** Null without the permission manageMembers */
  inviteToken: string | null;
  /** Null without the permission manageMembers */
  inviteUrl: string | null;
};
export type Membership = {
  id: string;
  teamId: string;
  userId: string;
  role: "leader" | "member";
  status: "active" | "removed";
  joinedAt: string;
  arePostsMuted: boolean;
};
export type Permission =
  | "editLibrary"
  | "publishPosts"
  | "viewTeamStats"
  | "manageMembers"
  | "manageOwnership";
export type MemberFieldKind = "link" | "text";
export type MemberField = {
  id: string;
  name: string;
  kind: MemberFieldKind;
  /** Such as `{shop_link}`. Renaming the field does not change it */
  placeholder: string;
  /** The caller's own value */
  value: string | null;
};
export type Subscription = {
  status: "active" | "grace" | "expired" | "none";
  /** A store purchase, or a grant by the operator */
  source: "store" | "user_grant" | "team_grant" | "none";
  productId: string | null;
  expiresAt: string | null;
};
export type Account = {
  user: Profile;
  team: Team | null;
  membership: Membership | null;
  permissions: Permission[];
  /** The team's, with the user's values */
  memberFields: MemberField[];
  subscription: Subscription;
  operator: {
    name: string;
    email: string;
  };
};
export type AccountUpdate = {
  displayName: string;
};
export type CodeRequest = {
  email: string;
};
export type User = {
  id: string;
  email: string;
  displayName: string | null;
};
export type Session = {
  token: string;
  user: User;
};
export type CodeVerification = {
  email: string;
  /** Six digits. Spaces and dashes are ignored, and any other text is a wrong code */
  code: string;
  /** Random and secret. A retry with the same one returns the same session */
  attemptId?: string;
};
export type TeamColorName =
  "blue" | "teal" | "green" | "orange" | "red" | "pink" | "purple" | "charcoal";
export type TeamPage = {
  color: TeamColorName;
  colorChoices: {
    name: TeamColorName;
    primary: string;
    tint: string;
  }[];
  logoPath: string | null;
  isInterestEnabled: boolean;
  /** For every item that does not choose its own */
  buttons: PageButton[];
};
export type CoachingSummary = {
  memberCount: number;
  /** Active members who have shared since Monday */
  sharedThisWeekCount: number;
  countsByGroup: {
    slowing_down: number;
    not_started: number;
    new: number;
    first_conversion: number;
  };
};
export type GroupMember = {
  userId: string;
  displayName: string | null;
  role: "leader" | "member";
  status: "active" | "removed";
  joinedAt: string;
  isSubscribed: boolean;
  isOwner: boolean;
  photoPath: string | null;
  /** Tells apart members with the same name */
  maskedEmail: string | null;
  lastSharedAt: string | null;
};
export type GroupPage = {
  members: GroupMember[];
  nextCursor: string | null;
};
export type CoachingGroup =
  "slowing_down" | "not_started" | "new" | "first_conversion";
export type Member = {
  userId: string;
  displayName: string | null;
  role: "leader" | "member";
  status: "active" | "removed";
  joinedAt: string;
  isSubscribed: boolean;
  isOwner: boolean;
  photoPath: string | null;
  /** Tells apart members with the same name */
  maskedEmail: string | null;
};
export type MemberDetail = {
  member: Member;
  groups: CoachingGroup[];
  lastSharedAt: string | null;
  /** The last share, follow-up or conversion */
  lastActiveAt: string | null;
  /** Four weeks, ending with the current one. The rates and counts cover them */
  weeks: {
    weekStart: string;
    shareCount: number;
  }[];
  /** Null without shares */
  openRatePct: number | null;
  /** Null without shares */
  clickRatePct: number | null;
  followUpCount: number;
  conversionCount: number;
  playbook: {
    doneCount: number;
    stepCount: number;
  };
  fields: {
    name: string;
    hasValue: boolean;
  }[];
};
export type CsvFile = {
  fileName: string;
  /** CSV with a byte-order mark and CRLF, to be saved as UTF-8 */
  content: string;
};
export type Post = {
  id: string;
  authorId: string;
  authorName: string;
  authorPhotoPath: string | null;
  isByFormerLeader: boolean;
  text: string | null;
  /** Exchange it for a URL at POST /media-urls */
  audioPath: string | null;
  audioSec: number | null;
  /** Loudness over time, each from 0 to 1 */
  waveform: number[] | null;
  /** The attached library item */
  itemId: string | null;
  isPinned: boolean;
  createdAt: string;
  editedAt: string | null;
};
export type PostPage = {
  posts: Post[];
  nextCursor: string | null;
  /** Whichever page holds it */
  pinnedPost: Post | null;
  /** Later posts by others are new to the caller */
  seenUntil: string;
  /** By post ID. Empty without the permission publishPosts */
  viewerCounts: {
    [key: string]: number;
  };
};
export type NewPost = {
  /** Chosen by the client, so that a retry replaces the same post */
  id: string;
  text?: string | null;
  itemId?: string | null;
  /** The caller's finished voice_note upload */
  uploadId?: string | null;
};
export type PostUpdate = {
  text?: string | null;
  itemId?: string | null;
  isPinned?: boolean;
};
export type ImportItem = {
  /** Null unless several sheets are imported */
  sheetName: string | null;
  rowNumber: number;
  /** `extended` is an existing item that gains versions */
  status: "new" | "extended" | "existing";
  category: string;
  title: string;
  type: ItemType;
  recipientTitle: string | null;
  url: string | null;
  guideBody: string | null;
  versions: {
    label: string;
    body: string;
    language?: Language;
    isNew: boolean;
  }[];
};
export type RowProblem = {
  /** Null unless several sheets are imported */
  sheetName: string | null;
  rowNumber: number;
  message: string;
};
export type ImportLayout = "table" | "notes";
export type ColumnRole =
  | "category"
  | "title"
  | "message"
  | "version"
  | "type"
  | "url"
  | "recipientTitle"
  | "guideText"
  | "language"
  | "duplicateNumber"
  | "ignore";
export type ImportMapping = {
  layout: ImportLayout;
  /** `columns` is a suggestion. Nothing is read until the query has it */
  needsConfirmation: boolean;
  hasHeader: boolean;
  columns: ColumnRole[];
  /** Of the rows without a category */
  categoryName: string | null;
  /** The first rows, the header included */
  sampleRows: string[][];
};
export type ImportPreview = {
  items: ImportItem[];
  newCategoryNames: string[];
  /** An import skips the items of these rows */
  validationErrors: RowProblem[];
  mapping: ImportMapping;
  /** Sheets with content but unknown columns */
  skippedSheetNames: string[];
};
export type ImportResult = {
  addedCategoryCount: number;
  addedItemCount: number;
  extendedItemCount: number;
};
export type MediaUrl = {
  url: string;
  expiresAt: string;
};
export type MediaUrlRequest = {
  path: string;
};
export type NewMemberField = {
  /** Makes a retry return the same field */
  id?: string;
  name: string;
  kind: MemberFieldKind;
};
export type MemberFieldUpdate = {
  name: string;
};
export type MemberFieldValue = {
  /** Empty clears the value */
  value: string | null;
};
export type DeviceToken = {
  token: string;
  platform: "ios" | "android";
};
export type PushMessage = {
  /** The same on every delivery, so that a device shows the message once */
  id: string;
  userId: string;
  shareId: string;
  title: string;
  body: string;
};
export type PostMessage = {
  /** The same on every delivery, so that a device shows the message once */
  id: string;
  title: string;
  body: string;
  postId: string;
  /** This user's devices do not show it */
  authorId: string;
};
export type PushMessageList = {
  messages: PushMessage[];
  postMessages: PostMessage[];
};
export type PlaybookStep = {
  kind: "item" | "links" | "keyboard" | "share";
  /** Null unless kind is item */
  itemId: string | null;
  isDone: boolean;
};
export type Playbook = {
  /** The leader's items, then the member's set-up */
  steps: PlaybookStep[];
  ownerName: string | null;
  /** True for a new member with steps left */
  isShownOnHome: boolean;
};
export type PlaybookProgressUpdate = {
  openedItemId?: string;
  hasKeyboard?: true;
  /** Hides the checklist from Home */
  isOnboarded?: true;
};
export type Contact = {
  id: string;
  name: string;
  /** Never sent to anybody */
  label: string | null;
  lastSharedAt: string | null;
  createdAt: string;
  note: string | null;
  reminderDate: string | null;
  chat: {
    app: ChatApp;
    handle: string;
    url: string;
  } | null;
};
export type ContactPage = {
  contacts: Contact[];
  nextCursor: string | null;
};
export type NewContact = {
  name: string;
  label?: string | null;
  note?: string | null;
  /** A day in the phone's time zone */
  reminderDate?: string | null;
  chat?: {
    app: ChatApp;
    handle: string;
  } | null;
  /** Chosen by the client, so that a retry saves the same contact */
  id?: string;
};
export type TimelineEntry = {
  id: string;
  kind:
    | "sent"
    | "opened"
    | "watched"
    | "read"
    | "clicked"
    | "followed_up"
    | "converted";
  shareId: string;
  /** Such as "Read 9 of 12 pages" */
  title: string;
  subtitle: string | null;
  createdAt: string;
};
export type ContactSummary = {
  id: string;
  name: string;
  /** Never sent to anybody */
  label: string | null;
  lastSharedAt: string | null;
  createdAt: string;
};
export type ContactDetail = {
  id: string;
  name: string;
  /** Never sent to anybody */
  label: string | null;
  lastSharedAt: string | null;
  createdAt: string;
  note: string | null;
  reminderDate: string | null;
  chat: {
    app: ChatApp;
    handle: string;
    url: string;
  } | null;
  /** Newest first */
  timeline: TimelineEntry[];
  nextCursor: string | null;
  shareCount: number;
  /** Other contacts with the same name */
  namesakes: ContactSummary[];
  /** The share that a follow-up would answer */
  followUpShareId: string | null;
  /** That share's item */
  itemId: string | null;
  /** That share's follow-up script */
  followUpItemId: string | null;
};
export type ContactChange = {
  name?: string;
  label?: string | null;
  note?: string | null;
  /** A day in the phone's time zone */
  reminderDate?: string | null;
  chat?: {
    app: ChatApp;
    handle: string;
  } | null;
};
export type TimelinePage = {
  /** Newest first */
  timeline: TimelineEntry[];
  nextCursor: string | null;
};
export type ContactMerge = {
  /** The duplicate, which is deleted */
  sourceContactId: string;
};
export type Reminder = {
  contactId: string;
  name: string;
  label: string | null;
  reminderDate: string;
};
export type ReportReason = "spam" | "misleading" | "offensive" | "other";
export type Report = {
  kind: "item" | "post";
  id: string;
  reason: ReportReason;
  details?: string;
};
export type Purchase = {
  productId: string;
  purchaseToken: string;
};
export type StoreNotification = {
  signedPayload: string;
};
export type FollowUp = {
  kind: "clicked" | "reminder" | "opened" | "unopened";
  /** Null for a share without a name */
  contactId: string | null;
  /** The share to follow up; null if the contact has none */
  shareId: string | null;
  recipientName: string | null;
  label: string | null;
  itemId: string | null;
  itemTitle: string;
  /** Such as "Watched 84%, opened twice" */
  reason: string;
  /** The item's script, or the team's default */
  followUpItemId: string | null;
  lastOpenedAt: string | null;
  clickedAt: string | null;
  /** The contact's reminder, if it is due */
  dueDate: string | null;
};
export type Suggestions = {
  /** Most recently added first */
  favoriteItemIds: string[];
  /** Most recently shared first */
  recentItemIds: string[];
  /** Most recent first */
  recentRecipientNames: string[];
  /** The 200 most recently sent to or added */
  recentContacts: ContactSummary[];
  /** One row for each person, in the order of `kind` */
  followUps: FollowUp[];
};
export type LastShare = {
  id: string;
  recipientName: string;
  createdAt: string;
};
export type TeamPageUpdate = {
  color?: TeamColorName;
  isInterestEnabled?: boolean;
};
export type NewTeam = {
  name: string;
};
export type TeamUpdate = {
  name?: string;
  dailyShareGoal?: number;
  dailyFollowUpGoal?: number;
  language?: Language;
};
export type InvitePreview = {
  teamName: string;
  leaderName: string | null;
  memberCount: number;
  /** Whether the caller must subscribe to join */
  isSubscriptionRequired: boolean;
};
export type Invite = {
  joinCode?: string;
  inviteToken?: string;
};
export type MemberPage = {
  members: Member[];
  nextCursor: string | null;
  /** Of the whole team, whatever the search */
  activeCount: number;
  removedCount: number;
};
export type PostDeletion = {
  postId: string;
};
export type ItemPosition = {
  id: string;
  categoryId: string;
  sortIndex: number;
};
export type LibraryChange = {
  /** A client that holds another ETag refetches the library */
  previousEtag: string;
  etag: string;
  /** All categories, if any changed */
  categories?: Category[];
  /** Added and edited items */
  items: Item[];
  itemPositions: ItemPosition[];
  deletedItemIds: string[];
};
export type ShareClick = {
  shareId: string;
};
export type ShareProgress = {
  id: string;
  status: "sent" | "opened" | "watched";
  needsFollowUp: boolean;
  openCount: number;
  maxWatchPct: number;
  /** The distinct pages of a PDF that were read */
  viewedPageCount: number;
  /** Of the PDF that was read. Until then, a share has its item's, and an event null */
  pageCount: number | null;
  firstOpenedAt: string | null;
  lastOpenedAt: string | null;
};
export type TeamChange = {
  teamId: string;
};
export type ConversionProgress = {
  uploadId: string;
  progressPct: number;
};
